import { DEFAULT_ACCURACY_M } from '@third-exit/core/motion';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { addNoise, createFixes, driveAlong } from '../../core/test/guidance/support/test-drives';
import { createTestRoute, LEFT, RIGHT, THIRD_EXIT } from '../../core/test/guidance/support/test-routes';
import { estimateAccuracies } from '../replay/estimate-accuracies';
import { parseRoute } from '../replay/parse-route';
import { parseTrace } from '../replay/parse-trace';

const ROUTE = createTestRoute([
  { lengthM: 400, ...LEFT, landmark: 'end_of_road' },
  { lengthM: 40, ...RIGHT },
  { lengthM: 400, ...THIRD_EXIT },
  { lengthM: 300 },
]);
const ROUTE_JSON = JSON.stringify({ geometry: ROUTE.geometry, points: ROUTE.points });
const TRACK_POINT = '<trkpt lat="52" lon="-8"><time>2027-01-01T10:00:00Z</time></trkpt>';

const directory = mkdtempSync(path.join(tmpdir(), 'third-exit-replay-'));
afterAll(() => rmSync(directory, { recursive: true }));

function formatGpx(...segments: string[]) {
  return `<gpx><trk>${segments.map((segment) => `<trkseg>${segment}</trkseg>`).join('')}</trk></gpx>`;
}

function parseChangedRoute(changes) {
  return parseRoute(
    JSON.stringify({ geometry: ROUTE.geometry, points: ROUTE.points.map((point) => ({ ...point, ...changes })) }),
  );
}

function runReplay(routeJson: string, gpx: string) {
  const [routePath, tracePath] = [path.join(directory, 'route.json'), path.join(directory, 'trace.gpx')];
  writeFileSync(routePath, routeJson);
  writeFileSync(tracePath, gpx);
  const scriptPath = path.join(import.meta.dirname, '../replay/replay-drive.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, routePath, tracePath], { encoding: 'utf8' });
}

describe('drive:replay', () => {
  it('prints one JSON line for each event', () => {
    const trackPoints = driveAlong(ROUTE, 0, 380).map(
      ({ lat, lon }, timeS) =>
        `<trkpt lat="${lat}" lon="${lon}"><time>${new Date(1.8e12 + timeS * 1000).toISOString()}</time></trkpt>`,
    );

    const { stdout } = runReplay(ROUTE_JSON, formatGpx(trackPoints.join('')));

    expect(
      stdout
        .trimEnd()
        .split('\n')
        .map((line) => JSON.parse(line)),
    ).toEqual([
      { timeS: 0, type: 'opening', text: "Ready. Move off when it's safe." },
      {
        timeS: 25,
        type: 'first_prompt',
        seq: 1,
        chainedSeqs: [2],
        text: 'In 150 metres, at the end of the road, turn left, then turn right.',
      },
      { timeS: expect.any(Number), type: 'reminder', seq: 1, text: 'Mirrors, signal, position.' },
      { timeS: 34, type: 'repeat_prompt', seq: 1, chainedSeqs: [2], text: 'Turn left, then turn right.' },
      { timeS: 38, type: 'point_passed', seq: 1 },
    ]);
  });

  it('reports a bad file on stderr only', () => {
    expect(runReplay('{', formatGpx(TRACK_POINT))).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(/route\.json.*Invalid JSON/),
    });
  });
});

describe('parseRoute', () => {
  it('recovers the direction and landmark from promptText', () => {
    const { points } = parseChangedRoute({ direction: undefined, landmark: undefined });

    expect(points[0]).toMatchObject({ direction: 'left', landmark: 'end_of_road' });
  });

  it('derives them from the kind and angle when promptText has other wording', () => {
    const { points } = parseChangedRoute({ direction: undefined, landmark: undefined, promptText: 'Exit 3.' });

    expect(points[2]).toMatchObject({ direction: 'right', landmark: 'roundabout' });
  });

  it('names a missing field', () => {
    expect(() => parseChangedRoute({ exitOffsetM: undefined })).toThrow('points[0].exitOffsetM');
  });

  it('rejects offsets that do not fit the geometry', () => {
    expect(() => parseChangedRoute({ offsetM: 9000 })).toThrow('the finish has offsetM 9000');
  });
});

describe('parseTrace', () => {
  it('joins track segments', () => {
    expect(parseTrace(formatGpx(TRACK_POINT, '', TRACK_POINT))).toHaveLength(2);
  });

  it('reads speed and course where present', () => {
    const gpx = formatGpx(TRACK_POINT.replace('<time>', '<speed>9.5</speed><course>90</course><time>'));

    expect(parseTrace(gpx)[0]).toMatchObject({ speedMps: 9.5, headingDeg: 90 });
  });

  it.each([
    ['a point without a time', formatGpx(`${TRACK_POINT}<trkpt lat="52" lon="-8"/>`), /number 2.*time/s],
    ['a decimal comma', formatGpx(TRACK_POINT.replace('52', '52,1')), /decimal point.*lat/s],
    ['a truncated file', formatGpx(TRACK_POINT).slice(0, -10), /Invalid XML/],
    ['a file without track points', formatGpx(), /no <trkpt>/],
  ])('names the cause for %s', (_name, gpx, expectedMessage) => {
    expect(() => parseTrace(gpx)).toThrow(expectedMessage);
  });
});

describe('estimateAccuracies', () => {
  function listAccuraciesM(positions) {
    return estimateAccuracies(ROUTE.path, createFixes(positions)).map(({ accuracyM }) => accuracyM);
  }

  it('treats a trace on the line of the route as accurate', () => {
    expect(Math.max(...listAccuraciesM(driveAlong(ROUTE)))).toBeLessThan(1);
  });

  it('gives every fix of a noisy trace the default accuracy', () => {
    expect(new Set(listAccuraciesM(addNoise(driveAlong(ROUTE), 8, 1)))).toEqual(new Set([DEFAULT_ACCURACY_M]));
  });
});
