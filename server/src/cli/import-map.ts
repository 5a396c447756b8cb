import { environmentSchema, parseEnvironment } from '../config';
import { OperatorError, runEntryPoint } from '../operator-error';
import { importMap } from '../osm/import-map';
import { createPbfSource } from '../osm/pbf-source';

await runEntryPoint(async () => {
  const [extractPath, ...extraArguments] = process.argv.slice(2);
  if (!extractPath || extraArguments.length > 0) throw new OperatorError('Usage: npm run map:import -- FILE.osm.pbf');
  const { MAP_DATA_DIRECTORY: mapDataDirectory } = parseEnvironment(
    environmentSchema.pick({ MAP_DATA_DIRECTORY: true }),
  );

  await importMap({ source: createPbfSource(extractPath), mapDataDirectory, onProgress: printProgress });
  printProgress(`Imported ${extractPath} into ${mapDataDirectory}. Start or restart the server to use it.`);
});

function printProgress(message: string): void {
  console.log(`[${process.uptime().toFixed(0).padStart(3)} s] ${message}`);
}
