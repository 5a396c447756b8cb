import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';
import { getStoredKeys } from '../../src/services/storage/storedValue';
import { createRoute, createUser } from '../support/fixtures';
import { createSignedInPhone, flushPromises, pressButton, renderApp } from '../support/renderApp';
import { createErrorReply } from '../support/stubApi';

async function requestPractice(parsedFields = {}) {
  const user = createUser();
  const route = createRoute({ visibility: 'private', status: 'draft', ownerId: user.id, approvalCount: 0 });
  const request = {
    id: randomUUID(),
    userId: user.id,
    text: 'roundabouts near Douglas 80k no tolls',
    parsed: { place: 'Douglas', skill: 'roundabouts', distanceKm: 40, avoid: ['motorways', 'tolls'], ...parsedFields },
    resultRouteId: route.id,
    state: 'ready',
    route,
    notices: [{ code: 'distance_clamped', message: 'The longest route is 40 km.' }],
  };
  const phone = await createSignedInPhone({ user, routes: [route] });
  phone.api.setReply('POST /practice-requests', request);
  phone.api.setReply(`POST /practice-requests/${request.id}/accept`, { ...request, state: 'accepted' });
  phone.api.setReply(`POST /practice-requests/${request.id}/discard`, { ...request, state: 'discarded' });
  await renderApp(phone);
  await pressButton('Ask for a practice');
  fireEvent.changeText(screen.UNSAFE_getByType(TextInput), request.text);
  await flushPromises();
  await pressButton('Build my route');
  await screen.findByRole('button', { name: 'Accept' });
  return phone;
}

beforeEach(() => jest.useFakeTimers());

it('shows what was understood', async () => {
  await requestPractice();
  expect(screen.getByText('Roundabouts, Douglas, about 40 km, no motorways, no tolls')).toBeOnTheScreen();
});

it('shows a requested duration instead of the distance', async () => {
  await requestPractice({ durationMin: 30 });

  expect(screen.getByText('Roundabouts, Douglas, about 30 min, no motorways, no tolls')).toBeOnTheScreen();
});

it('shows the notices', async () => {
  await requestPractice();
  expect(screen.getByText('The longest route is 40 km.')).toBeOnTheScreen();
});

it('does not store the route before it is accepted', async () => {
  await requestPractice();
  expect(await getStoredKeys('user', 'route/')).toEqual([]);
});

it('offers the drive after Accept', async () => {
  await requestPractice();
  await pressButton('Accept');
  expect(await screen.findByRole('button', { name: 'Start drive' })).toBeOnTheScreen();
});

it('keeps the choice after a failed Accept', async () => {
  const phone = await requestPractice();
  phone.api.setReply('POST /practice-requests/*/accept', createErrorReply(503, 'service_unavailable'));

  await pressButton('Accept');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
});

it('returns to the form after Discard', async () => {
  await requestPractice();
  await pressButton('Discard');
  expect(await screen.findByRole('button', { name: 'Build my route' })).toBeOnTheScreen();
});
