import { createReadStream, existsSync } from 'node:fs';
import { OSMTransform } from 'osm-pbf-parser-node';
import { OperatorError } from '../operator-error';
import type { OsmElement, OsmSource } from './osm-elements';

export function createPbfSource(filePath: string): OsmSource {
  if (!existsSync(filePath)) {
    throw new OperatorError(`The extract ${filePath} does not exist. Pass the path of an .osm.pbf file.`);
  }
  return () => readBatches(filePath);
}

async function* readBatches(filePath: string): AsyncGenerator<OsmElement[]> {
  const parser = new OSMTransform();
  try {
    // The parser throws synchronously on invalid input. Under pipe() that would be an uncaught exception.
    for await (const chunk of createReadStream(filePath)) {
      parser.write(chunk);
      while (parser.readableLength > 0) yield parser.read();
    }
    yield* parser.end();
  } catch (cause) {
    throw new OperatorError(`The extract ${filePath} is not a complete, readable .osm.pbf file. Download it again.`, {
      cause,
    });
  }
}
