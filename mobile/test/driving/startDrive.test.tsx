import { screen } from '@testing-library/react-native';
import { createCompanionLink, createUser } from '../support/fixtures';
import { pressButton } from '../support/renderApp';
import { createDrivingPhone, launchDrive, launchPreview, mockAppState } from './driveSteps';

jest.useFakeTimers();
const changeAppState = mockAppState();

const isDriveOpen = () => screen.queryByRole('button', { name: 'End' }) !== null;

describe('location access', () => {
  it.each([
    ['denied', /needs your location/],
    ['approximate', /needs precise location/],
    ['disabled', /Location is off/],
  ] as const)('disables Start drive and explains why when it is %s', async (access, expectedMessage) => {
    await launchPreview(await createDrivingPhone({ access }));

    expect(screen.getByRole('button', { name: 'Start drive' })).toBeDisabled();
    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it("links to the phone's settings", async () => {
    const phone = await createDrivingPhone({ access: 'denied' });
    await launchPreview(phone);

    await pressButton(/Open settings/);

    expect(phone.location.openSettings).toHaveBeenCalledWith('denied');
  });

  it('enables Start drive on return from the settings', async () => {
    const phone = await createDrivingPhone({ access: 'denied' });
    await launchPreview(phone);

    phone.location.setAccess('granted');
    await changeAppState('active');

    expect(screen.getByRole('button', { name: 'Start drive' })).toBeEnabled();
  });

  it.each([
    ['granted', true],
    ['approximate', false],
    ['denied', false],
  ] as const)(
    'is requested by the first drive, and the answer %s opens Drive: %s',
    async (answer, isExpectedToOpen) => {
      const phone = await createDrivingPhone({ access: 'undetermined' });
      phone.location.requestResult = answer;
      await launchPreview(phone);

      await pressButton('Start drive');

      expect(isDriveOpen()).toBe(isExpectedToOpen);
    },
  );
});

describe('before the car has been still for 10 s', () => {
  async function pressStartEarly() {
    const phone = await createDrivingPhone();
    await launchPreview(phone);
    await phone.car.driveFor(2, { speedKmh: 8 });
    await pressButton('Start drive');
    return phone;
  }

  it('waits and says why', async () => {
    await pressStartEarly();

    expect(screen.getByText(/once the car has been still for 10 seconds/)).toBeVisible();
  });

  it('starts once the car is parked', async () => {
    const { car } = await pressStartEarly();

    await car.standFor(11);

    expect(isDriveOpen()).toBe(true);
  });

  it('does not start after the car has moved off', async () => {
    const { car } = await pressStartEarly();

    await car.driveFor(1, { speedKmh: 30 });
    await car.standFor(12);

    expect(isDriveOpen()).toBe(false);
  });

  it.each(['Back', 'Simulate'])('does not start after the user presses %s', async (buttonName) => {
    const { car } = await pressStartEarly();

    await pressButton(buttonName);
    await car.standFor(12);

    expect(isDriveOpen()).toBe(false);
  });
});

it('says that the phone cannot speak instead of starting', async () => {
  const phone = await createDrivingPhone();
  phone.speech.hasVoice = false;

  await launchDrive(phone);

  expect(screen.getByText(/can't speak the prompts/)).toBeVisible();
  expect(isDriveOpen()).toBe(false);
});

describe("a companion's drive", () => {
  async function launchCompanionDrive(learnerNames: string[]) {
    const user = createUser({ role: 'companion' });
    const learners = learnerNames.map((displayName) => createUser({ displayName }));
    const phone = await createDrivingPhone({ user });
    phone.api.setReply(
      'GET /companion-links',
      learners.map((learner) => createCompanionLink(learner, user)),
    );
    await launchDrive(phone);
    return { learners, getUploadedLearnerId: () => phone.api.getRequests('POST /sessions')[0].body.learnerId };
  }

  it('is credited to their only learner', async () => {
    const { learners, getUploadedLearnerId } = await launchCompanionDrive(['First Learner']);

    await pressButton('End');

    expect(getUploadedLearnerId()).toBe(learners[0].id);
  });

  it('is credited to the learner that they choose', async () => {
    const { learners, getUploadedLearnerId } = await launchCompanionDrive(['First Learner', 'Second Learner']);

    await pressButton(/Second Learner/);
    await pressButton('End');

    expect(getUploadedLearnerId()).toBe(learners[1].id);
  });

  it('is their own when they have no learner', async () => {
    const { getUploadedLearnerId } = await launchCompanionDrive([]);

    await pressButton('End');

    expect(getUploadedLearnerId()).toBeUndefined();
  });
});
