import { describe, expect, it } from 'vitest';
import { formatInstruction } from '../../src/guidance';

describe('formatInstruction', () => {
  it.each([
    ['roundabout', 'right', 'roundabout', 3, 'At the roundabout, turn right, third exit.'],
    ['roundabout', 'straight', 'roundabout', 1, 'At the roundabout, go straight ahead, first exit.'],
    ['roundabout', 'back', 'roundabout', 4, 'At the roundabout, go all the way round, fourth exit.'],
    ['roundabout', 'left', 'mini_roundabout', 1, 'At the mini-roundabout, turn left, first exit.'],
    ['turn_left', 'left', 'end_of_road', null, 'At the end of the road, turn left.'],
    ['turn_left', 'left', 'side_road', null, 'Take the next road on the left.'],
    ['turn_left', 'left', 'slip_road', null, 'Take the slip road and turn left.'],
    ['junction', 'keep_left', 'slip_road', null, 'Take the slip road on the left.'],
    ['turn_right', 'right', 'stop_sign', null, 'At the stop sign, turn right.'],
    ['turn_right', 'right', 'crossroads', null, 'At the crossroads, turn right.'],
    ['junction', 'straight', 'traffic_lights', null, 'At the traffic lights, go straight ahead.'],
    ['junction', 'straight', 'none', null, 'At the junction, go straight ahead.'],
    ['junction', 'keep_right', 'fork', null, 'At the fork, keep right.'],
    ['finish', 'straight', 'none', null, 'The route ends ahead.'],
  ] as const)('words %s, %s at %s', (kind, direction, landmark, exitNumber, expectedText) => {
    expect(formatInstruction({ kind, direction, landmark, exitNumber })).toBe(expectedText);
  });

  it('distinguishes a sharp turn', () => {
    const text = formatInstruction({
      kind: 'turn_left',
      direction: 'left',
      landmark: 'traffic_lights',
      exitNumber: null,
      turnAngleDeg: -140,
    });

    expect(text).toBe('At the traffic lights, turn sharp left.');
  });
});
