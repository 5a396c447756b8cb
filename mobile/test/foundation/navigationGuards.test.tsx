import { act, screen } from '@testing-library/react-native';
import { CORK, createRoute } from '../support/fixtures';
import { createSignedInPhone, flushPromises, pressButton, renderApp } from '../support/renderApp';
import { createErrorReply } from '../support/stubApi';

jest.useFakeTimers();

async function launchParked() {
  const phone = await createSignedInPhone({ routes: [createRoute()] });
  phone.location.setAccess('granted');
  await renderApp(phone);
  await screen.findByText('City loop');
  act(() => phone.location.emitFix({ lat: CORK.lat, lon: CORK.lon }));
  await act(() => jest.advanceTimersByTimeAsync(11_000));
  return phone;
}

it('hides an open confirmation sheet when the car moves', async () => {
  const phone = await launchParked();
  await pressButton('Settings');
  await pressButton('Delete my data');
  await screen.findByText('Delete everything');

  act(() => phone.location.emitFix({ lat: CORK.lat, lon: CORK.lon, speedMps: 9 }));

  expect(await screen.findByText('Pull over to change this.')).toBeVisible();
  expect(screen.queryByText('Delete everything', { includeHiddenElements: true })).toBeNull();
});

it('holds a 401 until the Drive ends', async () => {
  const phone = await launchParked();
  await pressButton(/City loop/);
  await pressButton('Start drive');
  await screen.findByRole('button', { name: /^End/ });

  phone.api.setReply('GET /me', createErrorReply(401, 'unauthenticated'));
  act(() => phone.network.setOnline(false));
  act(() => phone.network.setOnline(true));
  await act(() => jest.advanceTimersByTimeAsync(5000));
  await flushPromises();
  expect(phone.api.getRequests('GET /me')).toHaveLength(2);
  expect(phone.location.isTracking()).toBe(true);
  await pressButton(/^End/);

  expect(await screen.findByText('You were signed out. Sign in again to carry on.')).toBeVisible();
});
