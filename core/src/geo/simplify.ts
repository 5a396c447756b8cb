import simplify from 'simplify-js';
import { offsetCoordinate, type Coordinate } from './coordinate';
import { projectToWorld, unprojectFromWorld } from './tile';

/** Removes the vertices that move the line by less than `toleranceM`. */
export function simplifyCoordinates(coordinates: readonly Coordinate[], toleranceM: number): Coordinate[] {
  const [first] = coordinates;
  if (!first) return [];
  const worldTolerance = projectToWorld(offsetCoordinate(first, 90, toleranceM)).x - projectToWorld(first).x;
  return simplify(coordinates.map(projectToWorld), worldTolerance, true).map(unprojectFromWorld);
}
