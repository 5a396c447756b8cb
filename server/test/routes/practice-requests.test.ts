import { practiceRequestSchema } from '@third-exit/core/api';
import { offsetCoordinate } from '@third-exit/core/geo';
import { describe, expect, it, vi } from 'vitest';
import { getOutcome, listIds } from '../support/api-client';
import { findTablesContaining } from '../support/database-inspection';
import { CORK, DOUGLAS, fakeGeocoder } from '../support/fake-geocoder';
import { createBuiltRoute } from '../support/fake-route-builder';
import { createReadyRequest } from '../support/route-fixtures';
import { setUpTestApp } from '../support/test-app';
import { createUser } from '../support/user-fixtures';

const app = await setUpTestApp();

async function requestPractice(body, townId: string | null = CORK.id) {
  return (await createUser(app, 'learner', townId)).post('/practice-requests', body);
}

function stubLoop({ start = CORK, distanceM = 10_000 }) {
  const route = createBuiltRoute([start, offsetCoordinate(start, 90, distanceM)]);
  vi.spyOn(app.routeBuilder, 'buildLoop').mockResolvedValue({ status: 'built', route });
}

describe('POST /practice-requests', () => {
  it('returns what was understood from text, with a private route', async () => {
    const text = 'roundabouts near Douglas 8k no tolls';

    const request = practiceRequestSchema.parse((await requestPractice({ text })).body);

    expect(request).toMatchObject({
      text,
      state: 'ready',
      notices: [],
      parsed: { place: 'Douglas', skill: 'roundabouts', distanceKm: 8, avoid: ['motorways', 'tolls'] },
      route: { id: request.resultRouteId, title: 'Roundabouts near Douglas', townId: 'douglas', visibility: 'private' },
    });
  });

  it('returns the route as it is stored', async () => {
    const user = await createUser(app);

    const { route } = (await user.post('/practice-requests', {})).body;

    expect(route).toEqual((await user.get(`/routes/${route.id}`)).body);
  });

  it('passes structured fields to the loop search', async () => {
    const buildLoop = vi.spyOn(app.routeBuilder, 'buildLoop');

    await requestPractice({ place: 'Douglas', skill: 'junctions', distanceKm: 7.5, avoid: ['tolls'], seed: 7 });

    expect(buildLoop).toHaveBeenCalledExactlyOnceWith({
      start: { lat: DOUGLAS.lat, lon: DOUGLAS.lon },
      skill: 'junctions',
      distanceM: 7500,
      avoid: ['motorways', 'tolls'],
      seed: 7,
      previousGeometries: [],
    });
  });

  it("uses the user's town and 10 km by default", async () => {
    const { body } = await requestPractice({ text: 'junctions' });

    expect(body.parsed).toMatchObject({ place: 'Cork', distanceKm: 10 });
  });

  it('reports that the start only approximates the place', async () => {
    vi.spyOn(fakeGeocoder, 'findPlace').mockReturnValue({ ...CORK, name: 'Wilton Roundabout', isApproximate: true });

    const { body } = await requestPractice({ place: 'Wilton' });

    expect(body.notices).toEqual([
      { code: 'start_moved', message: 'The closest match we found for “Wilton” is Wilton Roundabout.' },
    ]);
  });

  it('prefers start to place', async () => {
    const start = offsetCoordinate(DOUGLAS, 90, 300);

    const { body } = await requestPractice({ place: 'Atlantis', start }, null);

    expect(body.route.waypoints[0]).toEqual(start);
  });

  it('names no town in the title when the start is far from every town', async () => {
    const { body } = await requestPractice({ skill: 'junctions', start: { lat: 51.5877, lon: -2.9984 } });

    expect(body.route.title).toBe('Junctions route');
  });

  it("does not store the user's position", async () => {
    stubLoop({});

    await requestPractice({ start: { lat: 51.8981234, lon: -8.4712345 } });

    expect(await findTablesContaining(app.pool, '51.8981234')).toEqual([]);
  });

  it('gives the search a discarded loop, so that it can return a different one', async () => {
    const user = await createUser(app);
    const { id, route } = await createReadyRequest(user);
    await user.post(`/practice-requests/${id}/discard`).expect(200);
    const buildLoop = vi.spyOn(app.routeBuilder, 'buildLoop');

    await createReadyRequest(user);

    expect(buildLoop.mock.calls[0][0].previousGeometries).toEqual([route.geometry]);
  });
});

describe('notices', () => {
  it('reports a clamped distance', async () => {
    const { body } = await requestPractice({ distanceKm: 100 });

    expect(body).toMatchObject({ parsed: { distanceKm: 40 }, notices: [{ code: 'distance_clamped' }] });
  });

  it('reports a skill that the route lacks, and keeps it out of the title', async () => {
    stubLoop({});

    const { body } = await requestPractice({ skill: 'roundabouts' });

    expect(body).toMatchObject({ notices: [{ code: 'skill_unavailable' }], route: { title: 'Practice near Cork' } });
  });

  it('reports a length that differs by more than 10%', async () => {
    stubLoop({ distanceM: 11_500 });

    const { body } = await requestPractice({ distanceKm: 10 });

    expect(body.notices).toEqual([{ code: 'distance_differs', message: expect.stringContaining('11.5 km') }]);
  });

  it("reports a start that is not at the user's position", async () => {
    stubLoop({});

    const { body } = await requestPractice({ start: offsetCoordinate(CORK, 0, 600) });

    expect(body.notices).toEqual([{ code: 'start_moved', message: expect.stringContaining('0.6 km') }]);
  });
});

describe('errors', () => {
  it('names an unknown place instead of replacing it', async () => {
    const { body } = await requestPractice({ text: 'roundabouts near Atlantis' });

    expect(body.error).toMatchObject({ code: 'unknown_place', place: expect.stringMatching(/^atlantis$/i) });
  });

  it('requires a town when the request has no place', async () => {
    expect(getOutcome(await requestPractice({ skill: 'junctions' }, null))).toBe('422 town_required');
  });

  it('refuses to practise and avoid dual carriageways at once', async () => {
    const response = await requestPractice({ skill: 'dual_carriageways', avoid: ['dual_carriageways'] });

    expect(getOutcome(response)).toBe('422 conflicting_options');
  });

  it('names a place that is outside the map', async () => {
    vi.spyOn(app.routeBuilder, 'buildLoop').mockResolvedValue({ status: 'outside_map' });

    const { body } = await requestPractice({ place: 'sligo' });

    expect(body.error).toMatchObject({ code: 'outside_map', place: 'Sligo' });
  });

  it('returns 422 when the search finds no loop', async () => {
    vi.spyOn(app.routeBuilder, 'buildLoop').mockResolvedValue({ status: 'route_not_built' });

    expect(getOutcome(await requestPractice({}))).toBe('422 route_not_built');
  });
});

describe('accepting and discarding', () => {
  it('saves an accepted route as private', async () => {
    const user = await createUser(app);
    const { id, route } = await createReadyRequest(user);

    const { body } = await user.post(`/practice-requests/${id}/accept`);

    expect(body).toMatchObject({ state: 'accepted', route });
    expect((await user.get('/saved-routes')).body).toMatchObject([{ id: route.id, visibility: 'private' }]);
  });

  it('deletes a discarded route', async () => {
    const user = await createUser(app);
    const { id, route } = await createReadyRequest(user);

    const { body } = await user.post(`/practice-requests/${id}/discard`);

    expect(body).toMatchObject({ state: 'discarded', resultRouteId: null, route: null });
    expect(await findTablesContaining(app.pool, route.id)).toEqual([]);
  });

  it.each([
    ['accept', 'accept', '200'],
    ['discard', 'discard', '200'],
    ['accept', 'discard', '409 invalid_request_state'],
    ['discard', 'accept', '409 invalid_request_state'],
  ])('answers %s followed by %s with %s', async (firstAction, secondAction, expected) => {
    const user = await createUser(app);
    const { id } = await createReadyRequest(user);
    await user.post(`/practice-requests/${id}/${firstAction}`).expect(200);

    expect(getOutcome(await user.post(`/practice-requests/${id}/${secondAction}`))).toBe(expected);
  });

  it('applies only one of a simultaneous accept and discard', async () => {
    const user = await createUser(app);
    const { id, route } = await createReadyRequest(user);

    const [acceptance, discard] = await Promise.all(
      ['accept', 'discard'].map((action) => user.post(`/practice-requests/${id}/${action}`)),
    );

    expect([acceptance.status, discard.status].sort()).toEqual([200, 409]);
    expect(await listIds(user, '/saved-routes')).toEqual(acceptance.ok ? [route.id] : []);
  });
});
