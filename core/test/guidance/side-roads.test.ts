import { describe, expect, it } from 'vitest';
import { driveAlong, runDrive } from './support/test-drives';
import { createTestRoute, LEFT, type Leg } from './support/test-routes';

function listApproachTexts(leg: Partial<Leg>) {
  const route = createTestRoute([{ lengthM: 500, ...LEFT, ...leg }, { lengthM: 400 }]);
  return runDrive(route, driveAlong(route, 0, 500, 8)).transcript;
}

describe('side roads before a turn', () => {
  it('says "second road" while another left is ahead, and "next left" once it is behind', () => {
    expect(listApproachTexts({ sideRoadsM: [40] })).toEqual(['Take the second road on the left.', 'Next left.']);
  });

  it('does not count a road that is behind by the end of the prompt', () => {
    expect(listApproachTexts({ sideRoadsM: [155] })[0]).toBe('In 150 metres, take the next road on the left.');
  });

  it('waits when the prompt would end level with a side road', () => {
    expect(listApproachTexts({ sideRoadsM: [125] })[0]).toBe('In 120 metres, take the next road on the left.');
  });

  it('counts in the repeat when the other road is just before the turn', () => {
    expect(listApproachTexts({ sideRoadsM: [20] })).toEqual(['Take the second road on the left.', 'Second left.']);
  });

  it('never asks the driver to count beyond three', () => {
    const texts = listApproachTexts({ sideRoadsM: [220, 130, 90], approachSpeedLimitKmh: 60 });

    expect(texts).toEqual(['Take the third road on the left.', 'Next left.']);
  });

  it('names a landmark instead of counting', () => {
    expect(listApproachTexts({ sideRoadsM: [100], landmark: 'traffic_lights' })[0]).toBe(
      'In 150 metres, at the traffic lights, turn left.',
    );
  });

  it('repeats the landmark while a side road may still be ahead', () => {
    expect(listApproachTexts({ sideRoadsM: [35], landmark: 'traffic_lights' })[1]).toBe('Traffic lights, left.');
  });

  it('counts a road that leaves the same junction until the turn', () => {
    expect(listApproachTexts({ sideRoadsM: [50, 0] })).toEqual(['Take the third road on the left.', 'Second left.']);
  });

  it('gives the distance when side roads are too dense for any count to be certain', () => {
    expect(listApproachTexts({ sideRoadsM: [140, 115, 90, 65, 40, 15] })[0]).toBe('In 60 metres, turn left.');
  });
});
