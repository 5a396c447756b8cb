import { MAX_WAYPOINT_COUNT } from '@third-exit/core/api';
import { getDistanceM, type Coordinate } from '@third-exit/core/geo';

/** Leaves room for the copy of the first waypoint that closes a loop. */
export const MAX_EDITABLE_WAYPOINT_COUNT = MAX_WAYPOINT_COUNT - 1;

interface WaypointPlan {
  waypoints: Coordinate[];
  isLoop: boolean;
}

export interface EditorState {
  plan: WaypointPlan;
  /** Earlier plans, oldest first. */
  undoStack: WaypointPlan[];
  selectedIndex: number | null;
}

export type EditorAction =
  /** Moves the selected waypoint, or adds one when none is selected. */
  | { type: 'tap_map'; coordinate: Coordinate }
  | { type: 'select'; index: number | null }
  | { type: 'remove_selected' | 'toggle_loop' | 'undo' };

export function createEditorState(routeWaypoints: Coordinate[]): EditorState {
  const isLoop = routeWaypoints.length > 2 && getDistanceM(routeWaypoints[0]!, routeWaypoints.at(-1)!) === 0;
  const waypoints = isLoop ? routeWaypoints.slice(0, -1) : routeWaypoints;
  return { plan: { waypoints, isLoop }, undoStack: [], selectedIndex: null };
}

/** Returns the waypoints in the API's form, in which a loop repeats its first waypoint. */
export function getRouteWaypoints({ waypoints, isLoop }: WaypointPlan): Coordinate[] {
  return isLoop && waypoints.length > 1 ? [...waypoints, waypoints[0]!] : waypoints;
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  const { plan, undoStack, selectedIndex } = state;
  const { waypoints } = plan;

  function changePlan(changes: Partial<WaypointPlan>): EditorState {
    return { plan: { ...plan, ...changes }, undoStack: [...undoStack, plan], selectedIndex: null };
  }

  switch (action.type) {
    case 'tap_map':
      if (selectedIndex !== null) {
        return changePlan({
          waypoints: waypoints.map((waypoint, index) => (index === selectedIndex ? action.coordinate : waypoint)),
        });
      }
      return waypoints.length < MAX_EDITABLE_WAYPOINT_COUNT
        ? changePlan({ waypoints: [...waypoints, action.coordinate] })
        : state;
    case 'select':
      return { ...state, selectedIndex: action.index };
    case 'remove_selected':
      return changePlan({ waypoints: waypoints.filter((_, index) => index !== selectedIndex) });
    case 'toggle_loop':
      return changePlan({ isLoop: !plan.isLoop });
    case 'undo':
      return { plan: undoStack.at(-1) ?? plan, undoStack: undoStack.slice(0, -1), selectedIndex: null };
  }
}
