import { offsetCoordinate } from '@third-exit/core/geo';
import { expect, it, vi } from 'vitest';
import { createBuiltRoute } from '../support/fake-route-builder';
import { setUpTestApp } from '../support/test-app';
import { createUser } from '../support/user-fixtures';

const app = await setUpTestApp();

async function requestPractice(body) {
  return (await (await createUser(app)).post('/practice-requests', body)).body;
}

/** Builds a route that takes one minute per kilometre. */
async function buildFastLoop({ start, distanceM }) {
  const route = createBuiltRoute([start, offsetCoordinate(start, 90, distanceM)]);
  return { status: 'built' as const, route: { ...route, distanceM, durationS: Math.round(distanceM / 1000) * 60 } };
}

it('scales the distance to the speed of the roads', async () => {
  vi.spyOn(app.routeBuilder, 'buildLoop').mockImplementation(buildFastLoop);

  expect(await requestPractice({ text: '24 mins' })).toMatchObject({
    parsed: { durationMin: 24, distanceKm: 24 },
    route: { durationS: 24 * 60 },
    notices: [],
  });
});

it('reports a duration that needs more than the maximum distance', async () => {
  vi.spyOn(app.routeBuilder, 'buildLoop').mockImplementation(buildFastLoop);

  const { notices } = await requestPractice({ text: 'an hour' });

  expect(notices).toEqual([
    { code: 'distance_differs', message: 'The closest we could get to 60 min on these roads is 40 min.' },
  ]);
});

it('keeps the first loop when the second search fails', async () => {
  vi.spyOn(app.routeBuilder, 'buildLoop')
    .mockImplementationOnce(buildFastLoop)
    .mockResolvedValueOnce({ status: 'route_not_built' });

  const { route } = await requestPractice({ text: '24 mins' });

  expect(route.distanceM).toBe(10_000);
});

it('ignores the duration when distanceKm is given', async () => {
  vi.spyOn(app.routeBuilder, 'buildLoop').mockImplementation(buildFastLoop);

  const { route } = await requestPractice({ text: '24 mins', distanceKm: 5 });

  expect(route.distanceM).toBe(5000);
});
