import { screen } from '@testing-library/react-native';
import { createUser } from '../support/fixtures';
import {
  createSignedInPhone,
  ISSUED_TOKEN,
  pressButton,
  renderApp,
  pressControl,
  STORED_TOKEN,
} from '../support/renderApp';
import { submitSignIn } from './signInSteps';

jest.useFakeTimers();

async function launchWithFailedBiometrics() {
  const phone = await createSignedInPhone({ isOneTouchEnabled: true });
  phone.credentials.isUserRecognized = false;
  await renderApp(phone);
  return phone;
}

describe('at launch', () => {
  it('opens Home after one prompt', async () => {
    const phone = await createSignedInPhone({ isOneTouchEnabled: true });

    await renderApp(phone);
    await screen.findByText(/No routes in this town/);

    expect(phone.credentials.promptCount).toBe(1);
  });

  it('acceptance check 9: shows the phone and password form when biometrics fail', async () => {
    await launchWithFailedBiometrics();

    expect(await screen.findByLabelText('Mobile number')).toBeVisible();
    expect(screen.getByLabelText('Password')).toBeVisible();
  });

  it('lets the user try biometrics again', async () => {
    const phone = await launchWithFailedBiometrics();

    phone.credentials.isUserRecognized = true;
    await pressButton('Sign in with Face ID');

    expect(await screen.findByText('Change town')).toBeVisible();
  });

  it('shows no second prompt when the user falls back to the password', async () => {
    const phone = await launchWithFailedBiometrics();

    await submitSignIn();
    await screen.findByText('Change town');

    expect(phone.credentials).toMatchObject({ promptCount: 1, plainToken: null, protectedToken: STORED_TOKEN });
  });

  it('removes the protected token when another account signs in', async () => {
    const phone = await launchWithFailedBiometrics();
    phone.api.setReply('POST /auth/login', { token: ISSUED_TOKEN, user: createUser() });

    await submitSignIn();
    await screen.findByText('Change town');

    expect(phone.credentials).toMatchObject({ plainToken: ISSUED_TOKEN, protectedToken: null });
  });

  it('asks for the password after biometrics change, then protects the new token', async () => {
    const phone = await createSignedInPhone({ isOneTouchEnabled: true });
    phone.credentials.protectedToken = null;
    await renderApp(phone);

    await submitSignIn();
    await screen.findByText('Change town');

    expect(phone.credentials.protectedToken).toBe(ISSUED_TOKEN);
  });
});

describe('in Settings', () => {
  async function toggleOneTouch() {
    await pressButton('Settings');
    await screen.findByText('Open the app with Face ID.');
    await pressControl('switch', 'One-touch sign-in');
  }

  it('moves the token behind biometrics when switched on', async () => {
    const phone = await createSignedInPhone();
    await renderApp(phone);

    await toggleOneTouch();

    expect(phone.credentials).toMatchObject({ promptCount: 1, plainToken: null, protectedToken: STORED_TOKEN });
  });

  it('stays off when the prompt fails', async () => {
    const phone = await createSignedInPhone();
    phone.credentials.isUserRecognized = false;
    await renderApp(phone);

    await toggleOneTouch();

    expect(await screen.findByText(/one-touch sign-in is still off/)).toBeVisible();
    expect(screen.getByLabelText('One-touch sign-in')).not.toBeChecked();
  });

  it('stores a plain token when switched off', async () => {
    const phone = await createSignedInPhone({ isOneTouchEnabled: true });
    await renderApp(phone);

    await toggleOneTouch();

    expect(phone.credentials).toMatchObject({ plainToken: STORED_TOKEN, protectedToken: null });
  });

  it('says what a phone without biometrics needs', async () => {
    const phone = await createSignedInPhone();
    phone.credentials.biometricMethod = null;
    await renderApp(phone);

    await pressButton('Settings');

    expect(await screen.findByText('Needs a fingerprint or face set up on this phone.')).toBeVisible();
  });
});
