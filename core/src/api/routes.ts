import { z } from 'zod';
import { coordinateSchema, createTextSchema, idSchema, timestampSchema } from './fields';
import { routePointSchema } from './route-points';
import { townIdSchema } from './towns';

export const MAX_WAYPOINT_COUNT = 50;
export const MAX_ROUTE_TITLE_LENGTH = 80;

export const SKILLS = [
  'roundabouts',
  'junctions',
  'right_turns',
  'left_turns',
  'traffic_lights',
  'dual_carriageways',
  'country_roads',
  'quiet_roads',
] as const;
export const skillSchema = z.enum(SKILLS);
export type Skill = z.infer<typeof skillSchema>;

export const AVOID_OPTIONS = ['motorways', 'tolls', 'dual_carriageways'] as const;
export const avoidOptionSchema = z.enum(AVOID_OPTIONS);
export type AvoidOption = z.infer<typeof avoidOptionSchema>;

/** Returns the avoid options among `requested` in a fixed order, and always motorways, which learners may not use. */
export function resolveAvoidOptions(requested: readonly string[] = []): AvoidOption[] {
  return AVOID_OPTIONS.filter((option) => option === 'motorways' || requested.includes(option));
}

export const ROAD_TYPES = ['residential', 'town', 'main', 'country', 'dual_carriageway'] as const;
export type RoadType = (typeof ROAD_TYPES)[number];

const routeFactsSchema = z.object({
  distanceByRoadTypeM: z.record(z.enum(ROAD_TYPES), z.int()),
  roundaboutCount: z.int(),
  trafficLightCount: z.int(),
  leftTurnCount: z.int(),
  rightTurnCount: z.int(),
});
export type RouteFacts = z.infer<typeof routeFactsSchema>;

const routeStatusSchema = z.enum(['draft', 'in_review', 'published', 'rejected']);
export type RouteStatus = z.infer<typeof routeStatusSchema>;

/** A route in a list. Its geometry is simplified for a thumbnail. */
export const routeSummarySchema = z.object({
  id: idSchema,
  townId: townIdSchema,
  title: z.string(),
  skills: z.array(skillSchema),
  distanceM: z.int(),
  durationS: z.int(),
  geometry: z.string(),
  /** Null once the owner's data is deleted. */
  ownerId: idSchema.nullable(),
  visibility: z.enum(['public', 'private']),
  status: routeStatusSchema,
  avoid: z.array(avoidOptionSchema),
  approvalCount: z.int(),
  rejectionReason: z.string().nullable(),
  createdAt: timestampSchema,
});
export type RouteSummary = z.infer<typeof routeSummarySchema>;

export const routeSchema = routeSummarySchema.extend({
  facts: routeFactsSchema,
  waypoints: z.array(coordinateSchema),
  points: z.array(routePointSchema).min(1),
});
export type Route = z.infer<typeof routeSchema>;

/** An element of `GET /saved-routes`. A companion also receives the saves of their learners. */
export const savedRouteSchema = routeSummarySchema.extend({ savedById: idSchema, savedByName: z.string() });
export type SavedRoute = z.infer<typeof savedRouteSchema>;

/** The body of `POST /route-previews`, which builds a path through waypoints without storing it. */
export const routePreviewBodySchema = z.object({
  waypoints: z
    .array(coordinateSchema)
    .min(2, 'Add at least two waypoints.')
    .max(MAX_WAYPOINT_COUNT, `Use ${MAX_WAYPOINT_COUNT} waypoints or fewer.`),
  avoid: z.array(avoidOptionSchema).default([]),
});
export type RoutePreviewBody = z.infer<typeof routePreviewBodySchema>;

export const routePreviewSchema = routeSchema.pick({ geometry: true, distanceM: true, durationS: true, skills: true });
export type RoutePreview = z.infer<typeof routePreviewSchema>;

export const draftBodySchema = routePreviewBodySchema.extend({
  townId: townIdSchema,
  title: createTextSchema(MAX_ROUTE_TITLE_LENGTH, 'Give the route a name.'),
});
export type DraftBody = z.infer<typeof draftBodySchema>;

/** `geometry` is the path that the reviewer saw. The approval is refused when the route has since been edited. */
export const approveBodySchema = z.object({ geometry: z.string().optional() }).default({});
export type ApproveBody = z.infer<typeof approveBodySchema>;

export const rejectBodySchema = z.object({ reason: createTextSchema(500, 'Tell the author what to change.') });
export type RejectBody = z.infer<typeof rejectBodySchema>;
