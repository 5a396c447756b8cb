import type { OsmTags } from '../osm-elements';

export type WayDirection = 'forward' | 'backward';

/** The transport modes that include a car, most specific first. */
export const CAR_MODES = ['motorcar', 'motor_vehicle', 'vehicle'];

const ACCESS_KEYS = [...CAR_MODES, 'access'];
const OPEN_ACCESS_VALUES = new Set(['yes', 'permissive', 'designated']);
const HEAVY_VEHICLE_CONDITION = /(weight|weightrating|axleload|length|height)\s*>/;

/** Splits a tag value that lists several values with semicolons. */
export function splitTagValue(value: string | undefined): string[] {
  return value === undefined ? [] : value.split(';').map((part) => part.trim().toLowerCase());
}

/** Returns every value that a `*:conditional` tag, such as "no @ (07:00-10:00)", can have for a car. */
function getConditionalValues(value: string | undefined): string[] {
  // A semicolon inside parentheses separates opening hours, not rules.
  return splitTagValue(value?.replace(/;(?=[^(]*\))/g, ','))
    .filter((rule) => !HEAVY_VEHICLE_CONDITION.test(rule))
    .map((rule) => rule.replace(/\s*@.*/, ''));
}

/** Returns every value that any of `keys` has at any time. */
export function getPossibleValues(tags: OsmTags, keys: readonly string[]): string[] {
  return keys.flatMap((key) => [...splitTagValue(tags[key]), ...getConditionalValues(tags[`${key}:conditional`])]);
}

export function hasCarAccessTag(tags: OsmTags): boolean {
  return ACCESS_KEYS.some((key) => key in tags);
}

/** Returns true when any car may pass at any time. `keySuffix` selects the directional tags. */
export function isOpenToCars(tags: OsmTags, keySuffix: `:${WayDirection}` | '' = ''): boolean {
  const keys = ACCESS_KEYS.map((key) => key + keySuffix);
  const mostSpecificValue = keys.map((key) => tags[key]).find((value) => value !== undefined);
  const conditionalValues = keys.flatMap((key) => getConditionalValues(tags[`${key}:conditional`]));
  return [...splitTagValue(mostSpecificValue), ...conditionalValues].every((value) => OPEN_ACCESS_VALUES.has(value));
}
