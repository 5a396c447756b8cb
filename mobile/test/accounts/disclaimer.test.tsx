import { screen, waitFor } from '@testing-library/react-native';
import { DISCLAIMER_VERSION, storedDisclaimerVersion } from '../../src/services/auth/disclaimer';
import { createFakeAdapters } from '../support/fakeAdapters';
import { createUser } from '../support/fixtures';
import { createSignedInPhone, pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';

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
  await storedDisclaimerVersion.write(DISCLAIMER_VERSION - 1);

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
