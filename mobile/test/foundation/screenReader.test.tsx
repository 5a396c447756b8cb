import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createDrivingPhone, PULL_OVER_TEXT } from '../driving/driveSteps';
import { createSignedInPhone, pressButton, renderApp } from '../support/renderApp';
import { createErrorReply, PENDING_REPLY } from '../support/stubApi';

jest.useFakeTimers();

it('labels the skeleton of a route list as loading', async () => {
  const phone = await createSignedInPhone();
  phone.api.setReply('GET /routes', PENDING_REPLY);

  await renderApp(phone);

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('announces a failure to load', async () => {
  const phone = await createSignedInPhone();
  phone.api.setReply('GET /history', createErrorReply(503, 'service_unavailable'));
  await renderApp(phone);

  await pressButton('History');
  await screen.findByText("Couldn't load history");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Couldn't load history");
});

it('announces Pull over when it replaces a screen', async () => {
  const phone = await createDrivingPhone();
  await renderApp(phone);
  await pressButton('Settings');

  await phone.car.driveFor(1, { speedKmh: 30 });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(PULL_OVER_TEXT);
});
