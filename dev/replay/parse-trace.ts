import type { LocationFix } from '@third-exit/core/motion';
import { OperatorError } from '@third-exit/server/operator-error';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { z } from 'zod';

const REPEATED_ELEMENTS = ['trk', 'trkseg', 'trkpt'];

const numberSchema = z.string().min(1).pipe(z.coerce.number('Expected a number with a decimal point'));

const trackPointSchema = z.object({
  lat: numberSchema.pipe(z.number().min(-90).max(90)),
  lon: numberSchema.pipe(z.number().min(-180).max(180)),
  time: z.iso.datetime({ offset: true, local: true, error: 'Expected an ISO 8601 date and time' }),
  speed: numberSchema.optional(),
  course: numberSchema.optional(),
});

interface GpxDocument {
  gpx?: { trk?: { trkseg?: { trkpt?: unknown[] }[] }[] };
}

/** Returns the track points of a GPX document in file order. `speed` and `course` are read where present. */
export function parseTrace(xml: string): LocationFix[] {
  const validation = XMLValidator.validate(xml);
  if (validation !== true) throw new OperatorError(`Invalid XML on line ${validation.err.line}: ${validation.err.msg}`);

  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    parseTagValue: false,
    isArray: (name) => REPEATED_ELEMENTS.includes(name),
  });
  const { gpx } = parser.parse(xml) as GpxDocument;
  const trackPoints = (gpx?.trk ?? []).flatMap((track) => track.trkseg ?? []).flatMap((segment) => segment.trkpt ?? []);
  if (trackPoints.length === 0) throw new OperatorError('The trace has no <trkpt> element.');
  return trackPoints.map(parseTrackPoint);
}

function parseTrackPoint(trackPoint: unknown, index: number): LocationFix {
  const result = trackPointSchema.safeParse(trackPoint);
  if (!result.success)
    throw new OperatorError(`Invalid <trkpt> number ${index + 1}:\n${z.prettifyError(result.error)}`);
  const { lat, lon, time, speed, course } = result.data;
  return {
    lat,
    lon,
    timestampMs: Date.parse(time),
    speedMps: speed ?? null,
    headingDeg: course ?? null,
    accuracyM: null,
  };
}
