import type { OsmTags } from '../osm-elements';
import { splitTagValue, type WayDirection } from './access-tags';

export const UNKNOWN_SPEED_LIMIT = 0;

const KMH_PER_MPH = 1.609344;
const MAX_SPEED_LIMIT_KMH = 140;

/** "IE:rural" is absent because its limit depends on the road class, as for an untagged road. */
const LIMITS_BY_ZONE_CODE = new Map([
  ['walk', '10'],
  ['ie:urban', '50'],
  ['ie:local', '60'],
  ['ie:regional', '80'],
  ['ie:national', '100'],
  ['ie:motorway', '120'],
  ['gb:urban', '30 mph'],
  ['gb:nsl_restricted', '30 mph'],
  ['gb:rural', '60 mph'],
  ['gb:nsl_single', '60 mph'],
  ['gb:nsl_dual', '70 mph'],
  ['gb:motorway', '70 mph'],
]);

/** Returns the tagged limit, or `UNKNOWN_SPEED_LIMIT`. */
export function readSpeedLimitKmh(tags: OsmTags, direction: WayDirection): number {
  for (const key of [`maxspeed:${direction}`, 'maxspeed', 'maxspeed:type', 'zone:maxspeed', 'source:maxspeed']) {
    // Of several values the highest is used, because it gives the earlier prompt.
    const limitKmh = Math.max(UNKNOWN_SPEED_LIMIT, ...splitTagValue(tags[key]).map(parseSpeedLimitKmh));
    if (limitKmh !== UNKNOWN_SPEED_LIMIT) return limitKmh;
  }
  return UNKNOWN_SPEED_LIMIT;
}

/** Parses "50", "50 km/h", "30 mph", "ie:urban" and "ie:zone30". */
function parseSpeedLimitKmh(value: string): number {
  const match = /^(?:[a-z]{2}:(?:zone:?)?)?(\d+(?:\.\d+)?)\s*(mph|km\/?h|kph)?$/.exec(
    LIMITS_BY_ZONE_CODE.get(value) ?? value,
  );
  if (!match) return UNKNOWN_SPEED_LIMIT;
  const limitKmh = Math.round(Number(match[1]) * (match[2] === 'mph' ? KMH_PER_MPH : 1));
  return limitKmh <= MAX_SPEED_LIMIT_KMH ? limitKmh : UNKNOWN_SPEED_LIMIT;
}
