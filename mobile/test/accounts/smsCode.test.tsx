import { screen } from '@testing-library/react-native';
import { createUser } from '../support/fixtures';
import { createSignedOutPhone, fillField, ISSUED_TOKEN, pressButton, renderApp } from '../support/renderApp';
import { createErrorReply } from '../support/stubApi';
import { TEST_PASSWORD } from './signInSteps';

jest.useFakeTimers();

async function requestCode(entryButtonName: string) {
  const phone = await createSignedOutPhone();
  phone.api.setReply('POST /auth/sms-code');
  phone.api.setReply('POST /auth/reset');
  await renderApp(phone);
  await fillField('Mobile number', '087 123 4567');
  await pressButton(entryButtonName);
  await pressButton('Text me a code');
  await fillField('6-digit code', '123 456');
  return phone;
}

describe('Register', () => {
  async function submitAccount(password = TEST_PASSWORD) {
    await fillField('Your name', ' Test  Learner ');
    await fillField('Password', password);
    await pressButton('Create account');
  }

  it('sends the normalised values and opens Role setup', async () => {
    const phone = await requestCode('Register');
    phone.api.setReply('POST /auth/register', { token: ISSUED_TOKEN, user: createUser({ role: null, town: null }) });

    await submitAccount();

    expect(await screen.findByRole('radio', { name: /Learner/ })).toBeVisible();
    expect(phone.api.getRequests('POST /auth/register')).toMatchObject([
      { body: { phone: '+353871234567', code: '123456', displayName: 'Test Learner' } },
    ]);
  });

  it('explains a wrong code and keeps the other values', async () => {
    const phone = await requestCode('Register');
    phone.api.setReply('POST /auth/register', createErrorReply(400, 'invalid_sms_code'));

    await submitAccount();

    expect(await screen.findByText(/That code is wrong or has expired/)).toBeVisible();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(TEST_PASSWORD);
  });

  it('rejects a short password before sending it', async () => {
    const phone = await requestCode('Register');

    await submitAccount('short');

    expect(await screen.findByText('Use at least 8 characters.')).toBeVisible();
    expect(phone.api.getRequests('POST /auth/register')).toEqual([]);
  });

  it('sends a new code on request', async () => {
    const phone = await requestCode('Register');

    await pressButton('Send a new code');
    await screen.findByText(/We sent a new code/);

    const expectedRequest = { body: { phone: '+353871234567', purpose: 'register' } };
    expect(phone.api.getRequests('POST /auth/sms-code')).toMatchObject([expectedRequest, expectedRequest]);
  });
});

describe('Forgot password', () => {
  it('saves the new password and signs in', async () => {
    const phone = await requestCode('Forgot password');

    await fillField('New password', TEST_PASSWORD);
    await pressButton('Save and sign in');

    expect(await screen.findByText('Change town')).toBeVisible();
    expect(phone.api.getRequests('POST /auth/reset')).toMatchObject([
      { body: { code: '123456', password: TEST_PASSWORD } },
    ]);
  });

  it('does not reuse the code when only the login after the reset failed', async () => {
    const phone = await requestCode('Forgot password');
    phone.api.setReply('POST /auth/login', createErrorReply(503, 'service_unavailable'));
    await fillField('New password', TEST_PASSWORD);
    await pressButton('Save and sign in');
    await screen.findByRole('alert');

    phone.api.setReply('POST /auth/login', { token: ISSUED_TOKEN, user: phone.user });
    await pressButton('Save and sign in');
    await screen.findByText('Change town');

    expect(phone.api.getRequests('POST /auth/reset')).toHaveLength(1);
  });
});
