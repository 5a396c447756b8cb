import { TrafficControl } from '../../routing/graph/road-graph';
import type { OsmTags } from '../osm-elements';
import { hasCarAccessTag, isOpenToCars, splitTagValue, type WayDirection } from './access-tags';

export interface NodeFeature {
  control: TrafficControl;
  /** The direction of the traffic that `control` applies to, or null when the tags do not say. */
  direction: WayDirection | 'both' | null;
  isBlocked: boolean;
  isTolled: boolean;
}

const PASSABLE_BARRIERS = new Set(['no', 'toll_booth', 'cattle_grid', 'entrance', 'height_restrictor', 'coupure']);
const MOVABLE_BARRIERS = new Set(['gate', 'lift_gate', 'swing_gate', 'sliding_gate']);
const PEDESTRIAN_SIGNAL_TYPES = new Set<string | undefined>([
  'pedestrian_crossing',
  'crossing',
  'pedestrian',
  'on_demand',
]);
const DIRECTIONS = ['forward', 'backward', 'both'] as const;

/** Returns null for a node that has no effect on a car. */
export function readNodeFeature(tags: OsmTags): NodeFeature | null {
  const control = readControl(tags);
  const isBlocked = isBlockedForCars(tags);
  const isTolled = control === TrafficControl.TollBooth || tags.highway === 'toll_gantry';
  if (control === TrafficControl.None && !isBlocked && !isTolled) return null;
  const directionValue = tags.stop === 'all' ? 'both' : (tags['traffic_signals:direction'] ?? tags.direction);
  return {
    control,
    direction: DIRECTIONS.find((direction) => direction === directionValue) ?? null,
    isBlocked,
    isTolled,
  };
}

function readControl(tags: OsmTags): TrafficControl {
  const highways = splitTagValue(tags.highway);
  const isSignalledCrossing = splitTagValue(tags.crossing).includes('traffic_signals');
  if (highways.includes('mini_roundabout')) return TrafficControl.MiniRoundabout;
  if (highways.includes('traffic_signals') && tags.traffic_signals !== 'emergency') {
    const isStopLine = 'traffic_signals:direction' in tags;
    const isPedestrian = PEDESTRIAN_SIGNAL_TYPES.has(tags.traffic_signals) || (isSignalledCrossing && !isStopLine);
    return isPedestrian ? TrafficControl.PedestrianLights : TrafficControl.TrafficLights;
  }
  if (isSignalledCrossing) return TrafficControl.PedestrianLights;
  if (highways.includes('stop')) return TrafficControl.StopSign;
  if (highways.includes('give_way')) return TrafficControl.YieldSign;
  if (tags.barrier === 'toll_booth') return TrafficControl.TollBooth;
  if (tags.railway === 'level_crossing') return TrafficControl.LevelCrossing;
  if (/hump|bump|table|cushion|chicane|yes/.test(tags.traffic_calming ?? '')) return TrafficControl.TrafficCalming;
  return TrafficControl.None;
}

function isBlockedForCars(tags: OsmTags): boolean {
  if (tags.ford === 'yes') return true;
  // A bus gate can be a plain node with an access tag.
  if (tags.barrier === undefined) return hasCarAccessTag(tags) && !isOpenToCars(tags);
  // On a road node, a kerb that is not raised belongs to the footway that crosses there.
  if (tags.barrier === 'kerb') return tags.kerb === 'raised';
  const canBeOpen =
    PASSABLE_BARRIERS.has(tags.barrier) || (MOVABLE_BARRIERS.has(tags.barrier) && hasCarAccessTag(tags));
  return !canBeOpen || !isOpenToCars(tags);
}
