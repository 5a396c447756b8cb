import { formatDateTime, formatDistance, formatDistanceAndDuration } from '../../src/utils/format';

it.each([
  [344, '340 m'],
  [996, '1.0 km'],
  [8450, '8.5 km'],
])('formats %i m as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

it('shows at least one minute', () => {
  expect(formatDistanceAndDuration({ distanceM: 200, durationS: 0 })).toBe('0.2 km · 1 min');
});

it.each([
  ['2026-03-05T00:05:00', 'Today, 00:05'],
  ['2026-03-04T23:55:00', 'Yesterday, 23:55'],
  ['2026-03-02T18:00:00', 'Mon 2 Mar, 18:00'],
  ['2025-12-31T09:30:00', '31 Dec 2025, 09:30'],
])('formats the local time %s as %s', (timestamp, expected) => {
  expect(formatDateTime(timestamp, new Date('2026-03-05T12:00:00'))).toBe(expected);
});
