import { describe, expect, it } from 'vitest';
import { MESSAGES } from '../../src/guidance';
import { driveAlong, driveThrough, runDrive } from './support/test-drives';
import { createTestRoute, LEFT, RIGHT, SQUARE_LOOP } from './support/test-routes';

/** Runs 400 m north, goes clockwise round a block, and returns by the same road. */
const TWO_WAY_ROAD_LOOP = createTestRoute([
  { lengthM: 400, ...LEFT },
  { lengthM: 300, ...RIGHT },
  { lengthM: 400, ...RIGHT },
  { lengthM: 600, ...RIGHT },
  { lengthM: 400, ...RIGHT },
  { lengthM: 300, ...LEFT },
  { lengthM: 400 },
]);

describe('a route that is driven backwards', () => {
  const { transcript, view } = runDrive(SQUARE_LOOP, driveAlong(SQUARE_LOOP, SQUARE_LOOP.path.lengthM, 0));

  it('gets one message and no prompts', () => {
    expect(transcript).toEqual([MESSAGES.wrong_way]);
  });

  it('earns no progress', () => {
    expect(view.pointsPassed).toBe(0);
  });

  it('is joined once the car has turned round', () => {
    const positions = [...driveAlong(SQUARE_LOOP, 2400, 2000), ...driveAlong(SQUARE_LOOP, 2000, 2400)];

    expect(runDrive(SQUARE_LOOP, positions).listSeqs('first_prompt')).toEqual([3]);
  });
});

describe('a road that the route uses in both directions', () => {
  const backwardsDrive = runDrive(TWO_WAY_ROAD_LOOP, driveAlong(TWO_WAY_ROAD_LOOP).reverse());

  it('gives no prompts to a car that has come round the loop backwards', () => {
    expect(backwardsDrive.transcript.slice(2)).toEqual([MESSAGES.off_route]);
  });

  it('is not rejoined by such a car, even if it followed enough of the loop to finish', () => {
    const positions = [...driveAlong(TWO_WAY_ROAD_LOOP, 0, 1500), ...driveAlong(TWO_WAY_ROAD_LOOP, 1500, 0)];

    expect(runDrive(TWO_WAY_ROAD_LOOP, positions).view).toMatchObject({ status: 'off_route', pointsPassed: 3 });
  });

  it('is joined from a side road', () => {
    const { listSeqs } = runDrive(TWO_WAY_ROAD_LOOP, driveThrough([200, 100], [0, 100], [0, 350]));

    expect(listSeqs('first_prompt')).toEqual([1]);
  });
});
