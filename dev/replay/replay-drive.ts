import {
  createGuidanceState,
  DEFAULT_SPEECH_RATE,
  isUtterance,
  replayFixes,
  type GuidanceEvent,
} from '@third-exit/core/guidance';
import { OperatorError, runEntryPoint } from '@third-exit/server/operator-error';
import { readFile } from 'node:fs/promises';
import { estimateAccuracies } from './estimate-accuracies';
import { parseRoute } from './parse-route';
import { parseTrace } from './parse-trace';

await runEntryPoint(async () => {
  const [routePath, tracePath, ...extraArguments] = process.argv.slice(2);
  if (!routePath || !tracePath || extraArguments.length > 0) {
    throw new OperatorError('Usage: npm run --silent drive:replay -- ROUTE.json TRACE.gpx');
  }
  const route = await parseFile(routePath, parseRoute);
  const fixes = await parseFile(tracePath, parseTrace);

  const state = createGuidanceState(route, { speechRate: DEFAULT_SPEECH_RATE, isReminderEnabled: true });
  const { events } = replayFixes(state, estimateAccuracies(state.route.path, fixes));
  for (const event of events) console.log(formatEvent(event, fixes[0]!.timestampMs));
});

async function parseFile<Result>(filePath: string, parseText: (text: string) => Result): Promise<Result> {
  const bytes = await readFile(filePath).catch((error: Error) => {
    throw new OperatorError(`Cannot read ${filePath}: ${error.message}`);
  });
  try {
    return parseText(new TextDecoder().decode(bytes));
  } catch (error) {
    throw error instanceof OperatorError ? new OperatorError(`${filePath} (read as UTF-8): ${error.message}`) : error;
  }
}

function formatEvent(event: GuidanceEvent, startMs: number): string {
  const { timeMs, type, seq } = event;
  const speech = isUtterance(event) ? { text: event.text, chainedSeqs: event.chainedSeqs } : {};
  return JSON.stringify({ timeS: (timeMs - startMs) / 1000, type, seq, ...speech });
}
