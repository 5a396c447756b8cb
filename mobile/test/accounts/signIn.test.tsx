import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { createFakeAdapters } from '../support/fakeAdapters';
import { createSignedOutPhone, ISSUED_TOKEN, pressButton, renderApp, restartApp } from '../support/renderApp';
import { createErrorReply } from '../support/stubApi';
import { submitSignIn, TEST_PASSWORD } from './signInSteps';

jest.useFakeTimers();

it.each(['087 123 4567', '+353 (0)87 123 4567', '00353871234567'])('sends %s in E.164', async (phoneNumber) => {
  const phone = await createSignedOutPhone();
  await renderApp(phone);

  await submitSignIn(phoneNumber);
  await screen.findByText('Change town');

  expect(phone.api.getRequests('POST /auth/login')).toMatchObject([{ body: { phone: '+353871234567' } }]);
});

it('sends the issued token on later requests', async () => {
  const phone = await createSignedOutPhone();
  await renderApp(phone);

  await submitSignIn();
  await screen.findByText(/No routes in this town/);

  expect(phone.api.getRequests('GET /routes')).toMatchObject([{ token: ISSUED_TOKEN }]);
});

it('stays signed in after a restart with no network', async () => {
  const phone = await createSignedOutPhone();
  await renderApp(phone);
  await submitSignIn();
  await screen.findByText('Change town');

  phone.network.isOnline = false;
  await restartApp(phone);

  expect(await screen.findByRole('heading', { name: 'Cork' })).toBeVisible();
});

it('shows an invalid number beside its field and sends nothing', async () => {
  const phone = await createSignedOutPhone();
  await renderApp(phone);

  await submitSignIn('087 12');

  expect(await screen.findByText('Enter a mobile number, like 087 123 4567.')).toBeVisible();
  expect(phone.api.getRequests('POST /auth/login')).toEqual([]);
});

it.each([
  [401, 'invalid_credentials', 'Number or password incorrect'],
  [429, 'login_locked', 'Too many tries. Sign-in is locked for 15 minutes.'],
] as const)('explains a %i %s and keeps the form values', async (status, code, expectedMessage) => {
  const phone = await createSignedOutPhone();
  phone.api.setReply('POST /auth/login', createErrorReply(status, code));
  await renderApp(phone);

  await submitSignIn();

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(TEST_PASSWORD);
});

it.each([
  ['login_locked', 170, 'Too many tries. Sign-in is locked for 3 minutes.'],
  ['rate_limited', 20, 'Too many tries. Try again in 1 minute.'],
  ['rate_limited', 3599, 'Too many tries. Try again in 1 hour.'],
  ['rate_limited', 100_000, 'Too many tries. Try again in 2 days.'],
])('states the remaining time of %s with a Retry-After of %i s', async (code, retryAfterS, expectedMessage) => {
  const phone = await createSignedOutPhone();
  const body = JSON.stringify({ error: { code, message: code } });
  const headers = { 'Retry-After': String(retryAfterS) };
  phone.api.setReply('POST /auth/login', new Response(body, { status: 429, headers }));
  await renderApp(phone);

  await submitSignIn();

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('sends the same installation id before and after a sign-out', async () => {
  const phone = await createSignedOutPhone();
  await renderApp(phone);
  await submitSignIn();
  for (const buttonName of ['Settings', 'Sign out', 'Yes, sign out']) await pressButton(buttonName);

  await submitSignIn();

  const [firstId, secondId] = phone.api.getRequests('POST /auth/login').map(({ body }) => body.installationId);
  expect(firstId).toEqual(expect.any(String));
  expect(secondId).toBe(firstId);
});

it("gives a screen reader a field's error with the field", async () => {
  await renderApp(await createSignedOutPhone());

  await pressButton('Sign in');

  expect(await screen.findByHintText('Enter your password.')).toHaveAccessibleName('Password');
});

it.each(['Sign in', 'Register', 'Forgot password'])('closes the keyboard on %s with an empty form', async (name) => {
  await renderApp(await createSignedOutPhone());
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressButton(name);

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('says that sign-in needs a network', async () => {
  const phone = await createSignedOutPhone();
  phone.network.isOnline = false;

  await renderApp(phone);

  expect(await screen.findByText("You're offline. Connect to use your password.")).toBeVisible();
});

it('clears a keychain token that survived a reinstall', async () => {
  const phone = createFakeAdapters();
  phone.credentials.plainToken = 'token-of-previous-install';

  await renderApp(phone);
  await screen.findByRole('button', { name: 'Next' });

  expect(phone.credentials.plainToken).toBeNull();
});
