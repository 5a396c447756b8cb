import {
  directionSchema,
  landmarkSchema,
  manoeuvreSchema,
  type Direction,
  type Landmark,
  type Manoeuvre,
} from '@third-exit/core/api';
import { createPath, decodePolyline } from '@third-exit/core/geo';
import { formatInstruction, type RouteInput } from '@third-exit/core/guidance';
import { OperatorError } from '@third-exit/server/operator-error';
import { z } from 'zod';

const MAX_STRAIGHT_ANGLE_DEG = 45;
const MIN_BACK_ANGLE_DEG = 160;
const MAX_LENGTH_ERROR_FRACTION = 0.01;

const DEFAULT_LANDMARKS: Record<Manoeuvre['kind'], Landmark> = {
  roundabout: 'roundabout',
  turn_left: 'side_road',
  turn_right: 'side_road',
  junction: 'none',
  finish: 'none',
};

const pointSchema = manoeuvreSchema.partial({ direction: true, landmark: true }).extend({ seq: z.int().min(0) });
type PointInput = z.infer<typeof pointSchema>;

const routeFileSchema = z.object({
  geometry: z.string().refine((geometry) => decodePolyline(geometry).length >= 2, 'Expected at least 2 vertices'),
  points: z
    .array(pointSchema)
    .refine((points) => points.at(-1)?.kind === 'finish', 'Expected the last point to have the kind "finish"')
    .refine(
      (points) => points.every(({ offsetM }, index) => offsetM >= (points[index - 1]?.offsetM ?? 0)),
      'Expected offsetM to ascend',
    ),
});

/** Parses the body of `GET /routes/:id`. A point's `direction` and `landmark` are derived when they are absent. */
export function parseRoute(json: string): RouteInput {
  const result = routeFileSchema.safeParse(parseJson(json));
  if (!result.success) throw new OperatorError(`Invalid route:\n${z.prettifyError(result.error)}`);

  const { geometry, points } = result.data;
  const { lengthM } = createPath(decodePolyline(geometry));
  const finishOffsetM = points.at(-1)!.offsetM;
  if (Math.abs(finishOffsetM - lengthM) >= lengthM * MAX_LENGTH_ERROR_FRACTION) {
    throw new OperatorError(
      `Invalid route: the finish has offsetM ${Math.round(finishOffsetM)}, but geometry is ${Math.round(lengthM)} m long as a precision-6 polyline.`,
    );
  }
  return { geometry, points: points.map((point) => scaleOffsets(completePoint(point), lengthM / finishOffsetM)) };
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new OperatorError(`Invalid JSON: ${(error as SyntaxError).message}`);
  }
}

/** Prefers the direction and landmark that produce the point's `promptText`, then its kind and angle. */
function completePoint(point: PointInput): Manoeuvre {
  const derivedPoint = { direction: deriveDirection(point), landmark: DEFAULT_LANDMARKS[point.kind], ...point };
  const candidates = directionSchema.options.flatMap((direction) =>
    landmarkSchema.options.map((landmark) => ({ direction, landmark, ...point })),
  );
  return (
    [derivedPoint, ...candidates].find((candidate) => formatInstruction(candidate) === point.promptText) ?? derivedPoint
  );
}

function deriveDirection({ kind, turnAngleDeg }: PointInput): Direction {
  if (kind === 'turn_left') return 'left';
  if (kind === 'turn_right') return 'right';
  if (Math.abs(turnAngleDeg) <= MAX_STRAIGHT_ANGLE_DEG) return 'straight';
  if (kind === 'roundabout' && Math.abs(turnAngleDeg) >= MIN_BACK_ANGLE_DEG) return 'back';
  return turnAngleDeg < 0 ? 'left' : 'right';
}

/** Offsets that were measured on a sphere differ from those on the ellipsoid by up to 3 m per kilometre. */
function scaleOffsets(point: Manoeuvre, factor: number): Manoeuvre {
  return {
    ...point,
    offsetM: point.offsetM * factor,
    exitOffsetM: point.exitOffsetM * factor,
    sideRoadOffsetsM: point.sideRoadOffsetsM.map((offsetM) => offsetM * factor),
  };
}
