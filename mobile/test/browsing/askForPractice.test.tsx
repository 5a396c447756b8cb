import { act, screen } from '@testing-library/react-native';
import { createRoute } from '../support/fixtures';
import {
  createSignedInPhone,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  setSliderValue,
} from '../support/renderApp';
import { createErrorReply, PENDING_REPLY } from '../support/stubApi';

jest.useFakeTimers();

const TEXT_LABEL = 'What do you want to practise?';
const REQUEST_TEXT = 'junctions, about 10 km, avoid motorways';
const FAILURE_MESSAGE = "Couldn't build that route — try a nearby place or shorter distance.";

async function openForm() {
  const route = createRoute({ visibility: 'private' });
  const phone = await createSignedInPhone({ routes: [route] });
  phone.api.setReply('POST /practice-requests', {
    id: route.id,
    userId: phone.user.id,
    text: REQUEST_TEXT,
    parsed: { place: 'Cork', skill: 'junctions', distanceKm: 10, avoid: ['motorways'] },
    resultRouteId: route.id,
    state: 'ready',
    route,
    notices: [],
  });
  await renderApp(phone);
  await pressButton('Ask for a practice');
  await fillField(TEXT_LABEL, REQUEST_TEXT);
  return { ...phone, getSentBodies: () => phone.api.getRequests('POST /practice-requests').map(({ body }) => body) };
}

async function buildRoute() {
  await pressButton('Build my route');
  await screen.findByRole('button', { name: 'Accept' });
}

it('sends free text alone and opens the result in Preview', async () => {
  const phone = await openForm();

  await buildRoute();

  expect(phone.getSentBodies()).toEqual([{ text: REQUEST_TEXT }]);
});

it('sends the chosen options without the hidden text', async () => {
  const phone = await openForm();

  await pressControl('radio', 'Pick options');
  await fillField('Place', ' Douglas ');
  await pressControl('radio', 'Roundabouts');
  await setSliderValue('Distance', 8);
  await pressControl('checkbox', /Toll/);
  await buildRoute();

  expect(phone.getSentBodies()).toEqual([
    { place: 'Douglas', skill: 'roundabouts', distanceKm: 8, avoid: ['motorways', 'tolls'] },
  ]);
});

it('shows motorways as always avoided, with the reason', async () => {
  await openForm();

  await pressControl('radio', 'Pick options');

  expect(screen.getByRole('checkbox', { name: /learner permit/, checked: true })).toBeDisabled();
});

it("sends the phone's position as the start when asked to", async () => {
  const phone = await openForm();

  await pressControl('switch', "Start from where I'm parked");
  act(() => phone.location.emitFix({ lat: 51.8772, lon: -8.4361 }));
  await buildRoute();

  expect(phone.getSentBodies()).toEqual([{ text: REQUEST_TEXT, start: { lat: 51.8772, lon: -8.4361 } }]);
});

it('keeps the start switch off and says why when location is refused', async () => {
  const phone = await openForm();
  phone.location.requestResult = 'denied';

  await pressControl('switch', "Start from where I'm parked");

  expect(await screen.findByText(/Allow precise location/)).toBeVisible();
  expect(screen.getByLabelText("Start from where I'm parked")).not.toBeChecked();
});

it.each([
  ['blank', '  ', 'Describe the practice you want.'],
  ['oversized', 'a'.repeat(301), 'Use 300 characters or fewer.'],
])('rejects %s text before sending it', async (_description, text, expectedMessage) => {
  const phone = await openForm();

  await fillField(TEXT_LABEL, text);
  await pressButton('Build my route');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(phone.getSentBodies()).toEqual([]);
});

it.each([
  ['route_not_built', 422, FAILURE_MESSAGE],
  ['unknown_place', 422, `We couldn't find “Atlantis”. ${FAILURE_MESSAGE}`],
  ['daily_limit_reached', 429, "You've used today's 10 requests. You can ask again tomorrow."],
] as const)('explains %s and keeps the text', async (code, status, expectedMessage) => {
  const phone = await openForm();
  phone.api.setReply('POST /practice-requests', createErrorReply(status, code, { place: 'Atlantis' }));

  await pressButton('Build my route');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(REQUEST_TEXT);
});

it('shows progress, then the failure message when the request times out', async () => {
  const phone = await openForm();
  phone.api.setReply('POST /practice-requests', PENDING_REPLY);

  await pressButton('Build my route');
  expect(screen.getByRole('button', { name: 'Build my route' })).toBeBusy();
  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await screen.findByText(FAILURE_MESSAGE)).toBeVisible();
});

it('leaves with typed text only after confirmation', async () => {
  await openForm();

  await pressButton('Back');
  expect(screen.queryByText('Change town')).toBeNull();
  await pressButton('Leave');

  expect(await screen.findByText('Change town')).toBeVisible();
});
