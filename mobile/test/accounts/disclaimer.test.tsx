import { screen, waitFor } from '@testing-library/react-native';
import { DISCLAIMER_VERSION, storedAcceptance } from '../../src/services/auth/disclaimer';
import { createFakeAdapters } from '../support/fakeAdapters';
import { createUser } from '../support/fixtures';
import {
  createSignedInPhone,
  ISSUED_TOKEN,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { submitSignIn } from './signInSteps';

jest.useFakeTimers();

it('acceptance check 1: shows the disclaimer on a fresh install, with Next disabled until the box is ticked', async () => {
  await renderApp(createFakeAdapters());

  expect(await screen.findByText('Always drive accompanied')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();

  await pressControl('checkbox', 'I understand and accept');

  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});

it('opens on Sign in after a restart once the disclaimer is accepted', async () => {
  const phone = createFakeAdapters();
  await renderApp(phone);
  await pressControl('checkbox', 'I understand and accept');
  await pressButton('Next');

  await restartApp(phone);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});

it('shows the disclaimer to a signed-in user when its version changes', async () => {
  const phone = await createSignedInPhone();
  await storedAcceptance.write({ disclaimerVersion: DISCLAIMER_VERSION - 1, isRecorded: true });

  await renderApp(phone);

  expect(await screen.findByRole('button', { name: 'Next' })).toBeDisabled();
});

it('records the accepted version on the user', async () => {
  const phone = await createSignedInPhone({ user: createUser({ disclaimerVersion: 0 }) });

  await renderApp(phone);

  await waitFor(() =>
    expect(phone.api.getRequests('PATCH /me')).toMatchObject([{ body: { disclaimerVersion: DISCLAIMER_VERSION } }]),
  );
});

it("does not count one user's acceptance for the next user of the phone", async () => {
  const phone = await createSignedInPhone();
  await renderApp(phone);
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  phone.api.setReply('POST /auth/login', { token: ISSUED_TOKEN, user: createUser({ disclaimerVersion: 0 }) });

  await submitSignIn();

  expect(await screen.findByRole('button', { name: 'Next' })).toBeDisabled();
});
