import type { RouteSummary } from '@third-exit/core/api';
import dayjs from 'dayjs';

/** Returns kilometres to one decimal place, with no unit: "8.4". */
export function formatKilometres(distanceM: number): string {
  return (Math.round(distanceM / 100) / 10).toFixed(1);
}

/** Returns "350 m" below one kilometre, otherwise "8.4 km". */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  return roundedM < 1000 ? `${roundedM} m` : `${formatKilometres(distanceM)} km`;
}

/** Returns whole minutes, and at least 1. */
export function roundToMinutes(durationS: number): number {
  return Math.max(1, Math.round(durationS / 60));
}

/** Returns "8.4 km · 19 min". */
export function formatDistanceAndDuration(route: Pick<RouteSummary, 'distanceM' | 'durationS'>): string {
  return `${formatKilometres(route.distanceM)} km · ${roundToMinutes(route.durationS)} min`;
}

export function inflectNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** Returns "1 route" or "3 routes". */
export function formatCount(count: number, singular: string): string {
  return `${count} ${inflectNoun(count, singular)}`;
}

/** Returns "Today, 14:05", "Yesterday, 09:30", "Tue 5 Jan, 18:00" or, in another year, "5 Jan 2026, 18:00". */
export function formatDateTime(timestamp: string, now = new Date()): string {
  const date = dayjs(timestamp);
  if (date.isSame(now, 'day')) return date.format('[Today], HH:mm');
  if (date.add(1, 'day').isSame(now, 'day')) return date.format('[Yesterday], HH:mm');
  return date.format(date.isSame(now, 'year') ? 'ddd D MMM, HH:mm' : 'D MMM YYYY, HH:mm');
}
