import { fillField, pressButton } from '../support/renderApp';

export const TEST_PASSWORD = 'correct horse';

export async function submitSignIn(phoneNumber = '087 123 4567') {
  await fillField('Mobile number', phoneNumber);
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Sign in');
}
