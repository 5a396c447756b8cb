import { describe, expect, it } from 'vitest';
import { MESSAGES } from '../../src/guidance';
import { driveAlong, driveThrough, runDrive, waitAt } from './support/test-drives';
import { createTestRoute, LEFT, SQUARE_LOOP } from './support/test-routes';

describe('before the car joins the route', () => {
  it('does not finish when the first fix is nearer the finish than the start', () => {
    const { view } = runDrive(SQUARE_LOOP, driveThrough([0, -15], [0, 100]));

    expect(view).toMatchObject({ status: 'on_route', pointsPassed: 0, nextPoint: { seq: 1 } });
  });

  it('does not finish when the car drives to the start along the last leg', () => {
    const { transcript } = runDrive(SQUARE_LOOP, driveThrough([0, -450], [0, 400]));

    expect(transcript).toEqual([MESSAGES.at_start, 'In 150 metres, take the next road on the right.']);
  });

  it('asks once for the start, and never says that the car has left the route', () => {
    const { transcript } = runDrive(SQUARE_LOOP, driveThrough([-900, 0], [0, 0], [0, 100]));

    expect(transcript).toEqual([MESSAGES.away_from_route, MESSAGES.at_start]);
  });

  it('does not join where the car only crosses the route', () => {
    expect(runDrive(SQUARE_LOOP, driveThrough([-200, 400], [200, 400])).view.status).toBe('joining');
  });

  it('holds the first prompt until the car has moved off', () => {
    const route = createTestRoute([{ lengthM: 120, ...LEFT }, { lengthM: 400 }]);

    expect(runDrive(route, waitAt(route, 0, 30)).transcript).toEqual([]);
  });

  it('picks up at the next point when the drive starts halfway round', () => {
    const { listSeqs } = runDrive(SQUARE_LOOP, driveAlong(SQUARE_LOOP, 2000));

    expect(listSeqs('first_prompt')).toEqual([3, 4, 5]);
  });

  it('gives no progress for the points before a halfway start', () => {
    const { view } = runDrive(SQUARE_LOOP, driveAlong(SQUARE_LOOP, 2000));

    expect(view).toMatchObject({ status: 'finished', pointsPassed: 3, pointsTotal: 5 });
  });

  it('guides the whole loop after the way to the start has followed part of it', () => {
    const wayToStart = driveThrough([1000, 300], [1000, -200], [0, -200], [0, -10]);

    const { listSeqs } = runDrive(SQUARE_LOOP, [...wayToStart, ...driveAlong(SQUARE_LOOP)]);

    expect(listSeqs('first_prompt')).toEqual([1, 2, 3, 4, 5]);
  });

  it('joins the last leg of a route that is not a loop', () => {
    const route = createTestRoute([{ lengthM: 500, ...LEFT }, { lengthM: 400 }]);

    expect(runDrive(route, driveAlong(route, 650)).view.status).toBe('finished');
  });
});

describe('driving to the start through the last junction of the loop', () => {
  const wayToStart = driveAlong(SQUARE_LOOP, 3200);

  it('announces the start instead of the finish', () => {
    expect(runDrive(SQUARE_LOOP, wayToStart).transcript).toEqual([
      'In 150 metres, take the next road on the right.',
      'Turn right.',
      MESSAGES.at_start,
    ]);
  });

  it('then guides the whole loop', () => {
    const { listSeqs } = runDrive(SQUARE_LOOP, [...wayToStart, ...driveAlong(SQUARE_LOOP)]);

    expect(listSeqs('first_prompt')).toEqual([4, 1, 2, 3, 4, 5]);
  });
});

describe('going round the block to the start after missing the first turn', () => {
  it('does not finish the loop', () => {
    const { view } = runDrive(
      SQUARE_LOOP,
      driveThrough([0, 0], [0, 700], [-200, 700], [-200, -200], [0, -200], [0, 200]),
    );

    expect(view).toMatchObject({ status: 'on_route', nextPoint: { seq: 1 } });
  });
});
