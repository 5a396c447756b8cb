import type { Coordinate } from '@third-exit/core/geo';
import { GrowableArray } from '../map-data/growable-array';
import { UNITS_PER_DEGREE } from '../routing/graph/road-graph-arrays';
import type { OsmNode } from './osm-elements';

export const NO_NODE = -1;

const INITIAL_SLOT_BIT_COUNT = 10;
const MAX_LOAD_FACTOR = 0.7;
const FIBONACCI_MULTIPLIER = 0x9e3779b1;

/**
 * The coordinates of every OSM node, by id. It is an open-addressing hash table on typed arrays, because a national
 * extract has more nodes than the 2^24 entries that a Map can hold.
 */
export class NodeTable {
  readonly ids = new GrowableArray(Float64Array);
  readonly lats = new GrowableArray(Int32Array);
  readonly lons = new GrowableArray(Int32Array);
  private slotBitCount = INITIAL_SLOT_BIT_COUNT;
  private slots = new Int32Array(2 ** INITIAL_SLOT_BIT_COUNT).fill(NO_NODE);

  addNode({ id, lat, lon }: OsmNode): void {
    if (this.ids.length > this.slots.length * MAX_LOAD_FACTOR) this.doubleSlotCount();
    this.slots[this.findSlot(id)] = this.ids.length;
    this.ids.push(id);
    this.lats.push(Math.round(lat * UNITS_PER_DEGREE));
    this.lons.push(Math.round(lon * UNITS_PER_DEGREE));
  }

  /** Returns the node's index in `ids`, `lats` and `lons`, or `NO_NODE`. */
  findIndex(id: number): number {
    return this.slots[this.findSlot(id)]!;
  }

  findCoordinate(id: number): Coordinate | null {
    const index = this.findIndex(id);
    return index === NO_NODE ? null : this.getCoordinate(index);
  }

  getCoordinate(index: number): Coordinate {
    return { lat: this.lats.get(index) / UNITS_PER_DEGREE, lon: this.lons.get(index) / UNITS_PER_DEGREE };
  }

  /** Returns the slot that holds `id`, or the empty slot where it belongs. */
  private findSlot(id: number): number {
    const highBitsHash = Math.imul(id / 2 ** 32, FIBONACCI_MULTIPLIER);
    let slot = Math.imul(id ^ highBitsHash, FIBONACCI_MULTIPLIER) >>> (32 - this.slotBitCount);
    while (this.slots[slot] !== NO_NODE && this.ids.get(this.slots[slot]!) !== id)
      slot = (slot + 1) % this.slots.length;
    return slot;
  }

  private doubleSlotCount(): void {
    this.slotBitCount += 1;
    this.slots = new Int32Array(2 ** this.slotBitCount).fill(NO_NODE);
    for (let index = 0; index < this.ids.length; index += 1) this.slots[this.findSlot(this.ids.get(index))] = index;
  }
}
