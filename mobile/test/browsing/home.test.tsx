import { act, screen } from '@testing-library/react-native';
import { CORK, createRoute, createUser } from '../support/fixtures';
import { createSignedInPhone, pressButton, renderApp, restartApp } from '../support/renderApp';
import { createErrorReply } from '../support/stubApi';

jest.useFakeTimers();

it('acceptance check 2: shows the empty message and Ask for a practice in a town with no routes', async () => {
  await renderApp(await createSignedInPhone());

  expect(await screen.findByText('No routes in this town yet. Ask for a practice.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Ask for a practice' })).toBeEnabled();
});

it("shows a route's name, skills, distance and duration", async () => {
  const route = createRoute({ skills: ['roundabouts'], distanceM: 8420, durationS: 1140 });

  await renderApp(await createSignedInPhone({ routes: [route] }));

  expect(await screen.findByText('City loop')).toBeVisible();
  expect(screen.getByText('Roundabouts')).toBeVisible();
  expect(screen.getByText('8.4 km · 19 min')).toBeVisible();
});

it('renders only the cards near the viewport in a list of 200 routes', async () => {
  const routes = Array.from({ length: 200 }, (_, index) => createRoute({ title: `Loop ${index}` }));

  await renderApp(await createSignedInPhone({ routes }));
  await screen.findByText('Loop 7');

  expect(screen.getAllByText(/^Loop \d+$/).length).toBeLessThan(20);
});

it('shows a viewed route under a banner after a restart in airplane mode', async () => {
  const phone = await createSignedInPhone({ routes: [createRoute()] });
  await renderApp(phone);
  await pressButton(/City loop/);
  await screen.findByRole('button', { name: 'Simulate' });

  phone.network.isOnline = false;
  await restartApp(phone);

  expect(await screen.findByText('City loop')).toBeVisible();
  expect(screen.getByText(/You're offline/)).toBeVisible();
});

it('loads the routes when the network returns', async () => {
  const phone = await createSignedInPhone({ routes: [createRoute()] });
  phone.network.isOnline = false;
  await renderApp(phone);
  await screen.findByText("Couldn't load routes");

  act(() => phone.network.setOnline(true));

  expect(await screen.findByText('City loop')).toBeVisible();
});

it('loads the routes on Try again after a server error', async () => {
  const phone = await createSignedInPhone();
  phone.api.setReply('GET /routes', createErrorReply(503, 'service_unavailable'));
  await renderApp(phone);
  await screen.findByText("Couldn't load routes");

  phone.api.setReply('GET /routes', [createRoute()]);
  await pressButton('Try again');

  expect(await screen.findByText('City loop')).toBeVisible();
});

it('says when the town is outside the map', async () => {
  const user = createUser({ town: { ...CORK, hasMapData: false } });

  await renderApp(await createSignedInPhone({ user }));

  expect(await screen.findByText(/We don't have a map of Cork yet/)).toBeVisible();
});

it.each([
  ['reviewer', 1],
  ['learner', 0],
] as const)('shows a %s %i Reviewer console buttons', async (role, expectedCount) => {
  await renderApp(await createSignedInPhone({ user: createUser({ role }) }));
  await screen.findByText('Change town');

  expect(screen.queryAllByRole('button', { name: 'Reviewer console' })).toHaveLength(expectedCount);
});
