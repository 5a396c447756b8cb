import { createNativeCrashReporter } from '../../src/platform/native/nativeCrashReporter';

const mockExtra = { hasFirebase: true };
const mockRecordError = jest.fn();
const mockUncaughtErrorHandler = jest.fn();

jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { extra: mockExtra };
  },
}));

// Like the library, this throws on load when it is not linked, and installs its handler in getCrashlytics().
jest.mock('@react-native-firebase/crashlytics', () => {
  if (!mockExtra.hasFirebase) throw new Error('Native module is not linked');
  return {
    getCrashlytics: () => global.ErrorUtils.setGlobalHandler(mockUncaughtErrorHandler),
    recordError: mockRecordError,
  };
});

function createPersonalError() {
  return new RangeError('No route for +353871234567\n  at 51.8979,-8.4706');
}

beforeEach(() => {
  jest.resetModules();
  jest.clearAllMocks();
  mockExtra.hasFirebase = true;
});

it('does not load Crashlytics in a build without the Firebase files', () => {
  mockExtra.hasFirebase = false;

  createNativeCrashReporter().recordError(new Error('failure'));

  expect(mockRecordError).not.toHaveBeenCalled();
});

it("records an error's type and stack frames", () => {
  createNativeCrashReporter().recordError(createPersonalError());

  const [, reportedError] = mockRecordError.mock.lastCall;
  expect(reportedError.stack).toMatch(/^RangeError\n\s+at createPersonalError/);
});

it.each([createPersonalError(), '+353871234567'])('removes personal data from a non-fatal error (%#)', (error) => {
  createNativeCrashReporter().recordError(error);

  const [, reportedError] = mockRecordError.mock.lastCall;
  expect(reportedError.message + reportedError.stack).not.toMatch(/871234567|51\.8979/);
});

it('removes personal data from an uncaught error', () => {
  createNativeCrashReporter();

  ErrorUtils.getGlobalHandler()(createPersonalError(), true);

  expect(mockUncaughtErrorHandler).toHaveBeenCalledWith(new Error('RangeError'), true);
});
