import type { Link } from './loop-network';

/** A set of links that ignores their direction, and clears in constant time. */
export class RoadSet {
  private readonly generations: Uint32Array;
  private generation = 1;

  constructor(linkCount: number) {
    this.generations = new Uint32Array(linkCount);
  }

  add(link: Link): void {
    this.generations[link.index] = this.generation;
  }

  has(link: Link): boolean {
    return this.generations[link.index] === this.generation || this.generations[link.reverseIndex] === this.generation;
  }

  clear(): void {
    this.generation += 1;
  }
}
