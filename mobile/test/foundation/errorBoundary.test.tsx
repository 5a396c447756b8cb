import { screen } from '@testing-library/react-native';
import { createRoute } from '../support/fixtures';
import { createSignedInPhone, pressButton, renderApp } from '../support/renderApp';

jest.useFakeTimers();

const renderError = new Error('MapView failed to render');

function FailingMapView(): never {
  throw renderError;
}

async function openFailingScreen() {
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await createSignedInPhone({ routes: [createRoute()] });
  await renderApp({ ...phone, MapView: FailingMapView });
  await pressButton(/City loop/);
  await screen.findByText('Something went wrong');
  consoleError.mockRestore();
  return phone;
}

it('reports a render error', async () => {
  const phone = await openFailingScreen();

  expect(phone.crashReporter.recordError).toHaveBeenCalledWith(renderError);
});

it('restarts on Home, still signed in', async () => {
  await openFailingScreen();

  await pressButton('Restart');

  expect(await screen.findByText('Change town')).toBeVisible();
});
