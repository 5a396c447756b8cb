// Rewrites server/data/towns.json from the GeoNames cities500 dump.
// Usage: npx tsx dev/towns/reduce-geonames.ts cities500.txt && npx prettier --write server/data
import { readFile, writeFile } from 'node:fs/promises';
import { splitIntoWords } from '@third-exit/core/text';
import { OperatorError, runEntryPoint } from '@third-exit/server/operator-error';
import type { TownRecord } from '@third-exit/server/places/bundled-towns';

const OUTPUT_URL = new URL('../../server/data/towns.json', import.meta.url);
const CREDIT = 'Adapted from GeoNames (https://www.geonames.org), licensed under CC BY 4.0.';
const COLUMN = { id: 0, name: 1, alternateNames: 3, lat: 4, lon: 5, country: 8, admin2: 11, population: 14 };

/** Excludes other scripts, transliterations (lower case) and airport codes (upper case). */
const LATIN_NAME_PATTERN = /^[A-ZÁÉÍÓÚ][a-záéíóú][A-Za-zÁÉÍÓÚáéíóú '.-]*$/;

const ADMIN2_CODES_BY_COUNTY: Record<string, number[]> = {
  Carlow: [1],
  Cavan: [2],
  Clare: [3],
  Cork: [4, 32],
  Donegal: [6],
  Dublin: [33, 34, 35, 39],
  Galway: [10, 36],
  Kerry: [11],
  Kildare: [12],
  Kilkenny: [13],
  Laois: [15],
  Leitrim: [14],
  Limerick: [42],
  Longford: [18],
  Louth: [19],
  Mayo: [20],
  Meath: [21],
  Monaghan: [22],
  Offaly: [23],
  Roscommon: [24],
  Sligo: [25],
  Tipperary: [26],
  Waterford: [27, 44],
  Westmeath: [29],
  Wexford: [30],
  Wicklow: [31],
};

/** The usual English name, where GeoNames gives the Irish one or an outdated spelling. */
const DISPLAY_NAMES: Record<string, string> = {
  'An Muileann gCearr': 'Mullingar',
  'An Ros': 'Rush',
  'Baile an Mhuilinn': 'Milltown',
  Ballybunnion: 'Ballybunion',
  Ballyheige: 'Ballyheigue',
  Carragh: 'Caragh',
  'Cill Airne': 'Killarney',
  'Cill Fhíonáin': 'Kilfinane',
  'Cluain Meala': 'Clonmel',
  'Droichead Nua': 'Newbridge',
  Ennistimon: 'Ennistymon',
  Fieries: 'Firies',
  Gaillimh: 'Galway',
  Inishcrone: 'Enniscrone',
  Kiltamagh: 'Kiltimagh',
  Kinvarra: 'Kinvara',
  Lehinch: 'Lahinch',
  Leifear: 'Lifford',
  Millford: 'Milford',
  Moroe: 'Murroe',
  Mulhurddart: 'Mulhuddart',
  'Ross Carbery': 'Rosscarbery',
  Stamullin: 'Stamullen',
  Tobercurry: 'Tubbercurry',
  'Trá Mhór': 'Tramore',
};

/** Maps the GeoNames id of a duplicate record to the id of the record that is kept. */
const DUPLICATE_IDS = {
  2962580: 3314017, // Moate
  2964261: 2963246, // Kilmuckridge
  2964650: 7870948, // Dromcollogher
  2966414: 7838897, // Ballisodare
  7870950: 2963419, // Kilfinane
};

/** South Dublin is a council area, and Scarriff in Kerry is an uninhabited island. */
const EXCLUDED_IDS = ['6697759', '3297735'];

function parseTown(columns: string[]): TownRecord {
  const name = columns[COLUMN.name]!;
  const admin2Code = Number(columns[COLUMN.admin2]);
  const [county] = Object.entries(ADMIN2_CODES_BY_COUNTY).find(([, codes]) => codes.includes(admin2Code)) ?? [];
  if (!county) throw new OperatorError(`ADMIN2_CODES_BY_COUNTY lacks code ${admin2Code}, used by ${name}.`);
  const alternateNames = columns[COLUMN.alternateNames]!.split(',').filter((text) => LATIN_NAME_PATTERN.test(text));
  return {
    id: columns[COLUMN.id]!,
    name: DISPLAY_NAMES[name] ?? name,
    county,
    lat: Number(columns[COLUMN.lat]),
    lon: Number(columns[COLUMN.lon]),
    alternateNames: [name, ...alternateNames],
    population: Number(columns[COLUMN.population]),
  };
}

function mergeDuplicates(towns: TownRecord[]): TownRecord[] {
  const townsById = new Map(towns.map((town) => [town.id, town]));
  for (const [duplicateId, keptId] of Object.entries(DUPLICATE_IDS)) {
    townsById.get(String(keptId))?.alternateNames.push(...(townsById.get(duplicateId)?.alternateNames ?? []));
    townsById.delete(duplicateId);
  }
  return [...townsById.values()];
}

function createSlug(text: string): string {
  return splitIntoWords(text).join('-');
}

function createTownId(town: TownRecord, towns: TownRecord[]): string {
  const isNameShared = towns.some((other) => other !== town && other.name === town.name);
  return createSlug(isNameShared ? `${town.name} ${town.county}` : town.name);
}

function listDistinctAlternateNames(town: TownRecord): string[] {
  const namesBySlug = new Map(town.alternateNames.map((name) => [createSlug(name), name]));
  namesBySlug.delete(createSlug(town.name));
  return [...namesBySlug.values()];
}

await runEntryPoint(async () => {
  const [dumpPath] = process.argv.slice(2);
  if (!dumpPath) throw new OperatorError('Usage: tsx dev/towns/reduce-geonames.ts cities500.txt');
  const rows = (await readFile(dumpPath, 'utf8')).split('\n').map((line) => line.split('\t'));
  const irishPlaces = rows.filter((columns) => columns[COLUMN.country] === 'IE').map(parseTown);
  const records = mergeDuplicates(irishPlaces.filter(({ id }) => !EXCLUDED_IDS.includes(id)));
  const towns = records
    .map((town) => ({ ...town, id: createTownId(town, records), alternateNames: listDistinctAlternateNames(town) }))
    .sort((first, second) => first.id.localeCompare(second.id));
  await writeFile(OUTPUT_URL, JSON.stringify({ credit: CREDIT, towns }));
  console.log(`Wrote ${towns.length} towns.`);
});
