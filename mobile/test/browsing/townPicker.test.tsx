import { act, screen } from '@testing-library/react-native';
import type { LocationAccess } from '../../src/platform/location';
import { CORK } from '../support/fixtures';
import { createSignedInPhone, fillField, pressButton, renderApp } from '../support/renderApp';
import { createErrorReply } from '../support/stubApi';

jest.useFakeTimers();

const TRALEE = { id: 'tralee', name: 'Tralee', county: 'Kerry', lat: 52.27, lon: -9.7, hasMapData: false };

async function openTownPicker(access: LocationAccess = 'undetermined') {
  const phone = await createSignedInPhone();
  phone.location.setAccess(access);
  phone.api.setReply('GET /towns', ({ query }) => (query.q === 'Trá Lí, Co. Kerry' ? [TRALEE] : []));
  await renderApp(phone);
  await pressButton('Change town');
  return phone;
}

it('shows the county of a match, and that it is outside the map', async () => {
  await openTownPicker();

  await fillField('Search towns', ' Trá Lí, Co. Kerry ');

  expect(await screen.findByText('Co. Kerry · No map here yet')).toBeVisible();
});

it('returns to Home for the chosen town', async () => {
  const phone = await openTownPicker();
  phone.api.setReply('PATCH /me', { ...phone.user, townId: TRALEE.id, town: TRALEE });

  await fillField('Search towns', 'Trá Lí, Co. Kerry');
  await pressButton(/Tralee/);

  expect(await screen.findByRole('heading', { name: 'Tralee' })).toBeVisible();
  expect(phone.api.getRequests('PATCH /me')).toMatchObject([{ body: { townId: 'tralee' } }]);
});

it('shows a failure to save the town and keeps the results', async () => {
  const phone = await openTownPicker();
  phone.api.setReply('PATCH /me', createErrorReply(503, 'service_unavailable'));

  await fillField('Search towns', 'Trá Lí, Co. Kerry');
  await pressButton(/Tralee/);

  expect(await screen.findByRole('alert')).toBeVisible();
  expect(screen.getByRole('button', { name: /Tralee/ })).toBeEnabled();
});

it('says when nothing matches', async () => {
  await openTownPicker();

  await fillField('Search towns', 'zzzz');

  expect(await screen.findByText('No town found')).toBeVisible();
});

it('finds nearby towns from a position that is rounded to about 1 km', async () => {
  const phone = await openTownPicker();
  phone.api.setReply('GET /towns', [CORK]);

  await pressButton('Use my current location');
  act(() => phone.location.emitFix({ lat: 51.89791, lon: -8.47061 }));
  await screen.findByText('Co. Cork');

  expect(phone.api.getRequests('GET /towns').at(-1)?.query).toEqual({ lat: '51.9', lon: '-8.47' });
});

it('offers only search when location is denied', async () => {
  await openTownPicker('denied');

  expect(await screen.findByLabelText('Search towns')).toBeVisible();
  expect(screen.queryByText('Use my current location')).toBeNull();
});
