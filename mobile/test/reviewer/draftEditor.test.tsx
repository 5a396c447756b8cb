import { act, screen } from '@testing-library/react-native';
import { encodePolyline, offsetCoordinate } from '@third-exit/core/geo';
import { getMapProps } from '../support/fakes/FakeMapView';
import { CORK, createRoute, createUser } from '../support/fixtures';
import { openPreview } from '../support/openPreview';
import { createSignedInPhone, fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { createErrorReply } from '../support/stubApi';

const [FIRST, SECOND, THIRD] = [0, 120, 240].map((bearingDeg) => offsetCoordinate(CORK, bearingDeg, 500));
const user = createUser({ role: 'reviewer' });
const draft = createRoute({ title: 'Quay loop', status: 'draft', ownerId: user.id, approvalCount: 0 });

const getWaypoints = () => getMapProps().markers.map(({ coordinate }) => coordinate);
const getLastPreviewBody = ({ api }) => api.getRequests('POST /route-previews').at(-1).body;

async function tapMap(coordinate) {
  await act(async () => getMapProps().onMapPress(coordinate));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function openConsole() {
  const phone = await createSignedInPhone({ user, routes: [draft] });
  phone.api.setReply('GET /drafts', [draft]);
  phone.api.setReply('POST /route-previews', ({ body: { waypoints } }) => ({
    geometry: encodePolyline(waypoints),
    distanceM: waypoints.length * 1000,
    durationS: waypoints.length * 120,
    skills: [],
  }));
  await renderApp(phone);
  await pressButton('Reviewer console');
  return phone;
}

async function startDraft(...waypoints) {
  const phone = await openConsole();
  await pressButton('New draft');
  for (const waypoint of waypoints) await tapMap(waypoint);
  return phone;
}

async function saveDraft(title) {
  await pressButton('Save draft');
  await fillField('Route name', title);
  await pressButton('Save and preview');
}

beforeEach(() => jest.useFakeTimers());

describe('waypoints', () => {
  it('rebuilds the distance and duration after each tap', async () => {
    await startDraft(FIRST, SECOND);
    await screen.findByText('2.0 km · 4 min');

    await tapMap(THIRD);

    expect(await screen.findByText('3.0 km · 6 min')).toBeOnTheScreen();
  });

  it('offers the whole route only after the first waypoint', async () => {
    await startDraft();
    expect(screen.queryByRole('button', { name: 'Show whole route' })).toBeNull();

    await tapMap(FIRST);

    expect(screen.getByRole('button', { name: 'Show whole route' })).toBeOnTheScreen();
  });

  it('moves the selected waypoint to the next tap', async () => {
    await startDraft(FIRST, SECOND);
    await pressButton('Waypoint 1');

    await tapMap(THIRD);

    expect(getWaypoints()).toEqual([THIRD, SECOND]);
  });

  it('removes the selected waypoint', async () => {
    await startDraft(FIRST, SECOND, THIRD);
    await pressButton('Waypoint 2');

    await pressButton('Remove waypoint');

    expect(getWaypoints()).toEqual([FIRST, THIRD]);
  });

  it('undoes the last change', async () => {
    await startDraft(FIRST, SECOND, THIRD);
    await pressButton('Undo');
    expect(getWaypoints()).toEqual([FIRST, SECOND]);
  });

  it('closes the loop at the first waypoint', async () => {
    const phone = await startDraft(FIRST, SECOND, THIRD);
    await pressButton('Close the loop');
    expect(getLastPreviewBody(phone).waypoints).toEqual([FIRST, SECOND, THIRD, FIRST]);
  });

  it('rebuilds the route with an avoided road type', async () => {
    const phone = await startDraft(FIRST, SECOND);
    await pressButton('Roads to avoid');

    await pressControl('checkbox', 'Tolls');

    expect(getLastPreviewBody(phone).avoid).toEqual(['motorways', 'tolls']);
  });

  it('keeps the camera still while waypoints are added', async () => {
    await startDraft(FIRST);
    const { focus } = getMapProps();

    await tapMap(SECOND);

    expect(getMapProps().focus).toBe(focus);
  });

  it('names an unreachable waypoint and prevents saving', async () => {
    const phone = await startDraft(FIRST, SECOND);
    phone.api.setReply('POST /route-previews', createErrorReply(422, 'waypoint_unreachable', { waypointIndex: 2 }));

    await tapMap(THIRD);

    expect(await screen.findByText(/^Waypoint 3 can't be reached/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save draft' })).toBeDisabled();
  });
});

describe('saving', () => {
  it('creates the draft and opens it in Preview', async () => {
    const phone = await startDraft(FIRST, SECOND);
    phone.api.setReply('POST /routes', draft);

    await saveDraft('  Quay   loop ');

    expect(await screen.findByRole('button', { name: 'Submit for review' })).toBeOnTheScreen();
    expect(phone.api.getRequests('POST /routes')[0].body).toEqual({
      title: 'Quay loop',
      townId: CORK.id,
      waypoints: [FIRST, SECOND],
      avoid: ['motorways'],
    });
  });

  it('requires a name', async () => {
    await startDraft(FIRST, SECOND);
    await saveDraft(' ');
    expect(await screen.findByText('Give the route a name.')).toBeOnTheScreen();
  });

  it('keeps the name after a failed save', async () => {
    const phone = await startDraft(FIRST, SECOND);
    phone.api.setReply('POST /routes', createErrorReply(503, 'service_unavailable'));

    await saveDraft('Quay loop');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Route name')).toHaveDisplayValue('Quay loop');
  });

  it('updates an existing draft and returns to its Preview', async () => {
    const phone = await openConsole();
    phone.api.setReply(`PUT /routes/${draft.id}`, ({ body }) => ({ ...draft, ...body }));
    await openPreview(draft);
    await pressButton('Edit');
    await screen.findByText('5.0 km · 10 min');

    await saveDraft('Docks loop');

    expect(await screen.findByRole('heading', { name: 'Docks loop' })).toBeOnTheScreen();
  });

  it('asks before leaving with unsaved waypoints', async () => {
    await startDraft(FIRST);
    await pressButton('Back');
    expect(screen.getByText('Your changes to this route will be lost.')).toBeOnTheScreen();
  });
});
