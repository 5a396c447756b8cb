import type { OsmTags } from '@third-exit/server/osm/osm-elements';
import type { Point } from './plane-geometry';
import { JUNCTIONS } from './road-plan';

export const RIVER_WIDTH_M = 44;

// prettier-ignore
export const RIVER_CONTROL_POINTS: Point[] = [
  [-6600, 700], [-5600, 250], [-4700, 420], [-3900, -50], [-3200, 200], [-2400, 60], [-1900, -260], [-1400, -170],
  [-950, -330], [-550, -300], [0, -270], [560, -380], [1000, -330], [1400, -520], [1800, -480], [2400, -820],
  [3100, -760], [3800, -1250], [4700, -1150], [5600, -1650], [6600, -1500],
];

export const STATION_POINT: Point = [260, 850];

// prettier-ignore
export const RAILWAY_CONTROL_POINTS: Point[] = [
  [-6400, 3400], [-4000, 2500], [-2300, 1450], [-1250, 780], [-500, 800], STATION_POINT, [900, 800], [1700, 900],
  [2700, 1600], [4200, 2600], [5800, 4300],
];

/** An area that streets and houses stay out of. */
export interface OpenSpace {
  centre: Point;
  radiusM: number;
  shape: 'irregular' | 'rectangle';
  tags: OsmTags;
}

export const OPEN_SPACES: OpenSpace[] = [
  { centre: [-260, -420], radiusM: 125, shape: 'irregular', tags: { leisure: 'park', name: "People's Park" } },
  { centre: [-950, -90], radiusM: 200, shape: 'irregular', tags: { leisure: 'park', name: 'Abbey Park' } },
  { centre: [1400, -200], radiusM: 260, shape: 'irregular', tags: { leisure: 'park', name: 'Riverside Park' } },
  { centre: [-330, 1080], radiusM: 80, shape: 'irregular', tags: { leisure: 'park', name: 'Hazel Green' } },
  { centre: [-420, -1130], radiusM: 75, shape: 'irregular', tags: { leisure: 'park', name: 'Glebe Green' } },
  { centre: [760, 390], radiusM: 70, shape: 'irregular', tags: { leisure: 'park', name: 'The Paddock' } },
  { centre: [230, -830], radiusM: 95, shape: 'rectangle', tags: { leisure: 'pitch', name: 'Kilbrannock GAA' } },
  { centre: [-180, 650], radiusM: 85, shape: 'rectangle', tags: { landuse: 'cemetery' } },
  {
    centre: [-2050, -850],
    radiusM: 430,
    shape: 'irregular',
    tags: { leisure: 'golf_course', name: 'Demesne Golf Club' },
  },
  { centre: [-3650, -1250], radiusM: 480, shape: 'irregular', tags: { natural: 'water', name: 'Lough Brannock' } },
  { centre: [-1200, 3400], radiusM: 560, shape: 'irregular', tags: { landuse: 'forest', name: 'Knockaderrin Wood' } },
  { centre: [900, 2050], radiusM: 380, shape: 'irregular', tags: { natural: 'wood', name: 'Deerpark Wood' } },
  { centre: [850, -2000], radiusM: 360, shape: 'irregular', tags: { natural: 'wood' } },
  { centre: [3750, -1950], radiusM: 420, shape: 'irregular', tags: { landuse: 'forest' } },
  { centre: [-1800, -3050], radiusM: 430, shape: 'irregular', tags: { landuse: 'forest' } },
  { centre: [-3750, 650], radiusM: 380, shape: 'irregular', tags: { natural: 'wood' } },
];

/** A built-up area. Outside the centre, its streets take its name. */
export interface District {
  name: string;
  kind: 'centre' | 'estate' | 'industrial' | 'village';
  centre: Point;
  radiusM: number;
}

export const DISTRICTS: District[] = [
  { name: 'Town Centre', kind: 'centre', centre: [0, 80], radiusM: 520 },
  { name: 'Abbeyfield', kind: 'estate', centre: [-750, 280], radiusM: 400 },
  { name: 'Priory', kind: 'estate', centre: [-1100, 500], radiusM: 380 },
  { name: 'Hazelwood', kind: 'estate', centre: [-560, 1030], radiusM: 380 },
  { name: 'Ashgrove', kind: 'estate', centre: [-130, 1120], radiusM: 380 },
  { name: "St Brigid's", kind: 'estate', centre: [-350, 650], radiusM: 320 },
  { name: 'Beechmount', kind: 'estate', centre: [330, 660], radiusM: 320 },
  { name: 'Highfield', kind: 'estate', centre: [370, 1130], radiusM: 380 },
  { name: 'Cherry', kind: 'estate', centre: [800, 1130], radiusM: 360 },
  { name: 'Oakfield', kind: 'estate', centre: [780, 380], radiusM: 360 },
  { name: 'Meadow', kind: 'estate', centre: [1280, 640], radiusM: 420 },
  { name: 'Riverside', kind: 'estate', centre: [850, -60], radiusM: 360 },
  { name: 'Willow', kind: 'estate', centre: [1420, 170], radiusM: 350 },
  { name: 'Millbrook', kind: 'estate', centre: [950, -680], radiusM: 400 },
  { name: 'Sycamore', kind: 'estate', centre: [820, -1150], radiusM: 380 },
  { name: 'Elm', kind: 'estate', centre: [260, -1220], radiusM: 380 },
  { name: 'Marian', kind: 'estate', centre: [270, -650], radiusM: 380 },
  { name: 'Rowan', kind: 'estate', centre: [-300, -740], radiusM: 360 },
  { name: 'Whitethorn', kind: 'estate', centre: [-300, -1170], radiusM: 360 },
  { name: 'Rectory', kind: 'estate', centre: [-720, -1020], radiusM: 340 },
  { name: 'Weirside', kind: 'estate', centre: [-980, -600], radiusM: 380 },
  { name: 'Westbury', kind: 'estate', centre: [-1780, 420], radiusM: 360 },
  { name: 'Fernhill', kind: 'estate', centre: [-60, -1800], radiusM: 340 },
  { name: 'Enterprise', kind: 'industrial', centre: [60, 1790], radiusM: 360 },
  { name: 'Glenarrig', kind: 'village', centre: JUNCTIONS.westVillage, radiusM: 280 },
  { name: 'Knockaderrin', kind: 'village', centre: JUNCTIONS.northVillage, radiusM: 280 },
  { name: 'Rathmeelan', kind: 'village', centre: JUNCTIONS.eastVillage, radiusM: 260 },
  { name: 'Templeorna', kind: 'village', centre: JUNCTIONS.southVillage, radiusM: 280 },
];

export const SUBURBS: { name: string; point: Point }[] = [
  { name: 'Abbeylands', point: [-980, 480] },
  { name: 'Ardnagreena', point: [-250, 1150] },
  { name: 'Highfield', point: [600, 1120] },
  { name: 'Clonbrannock', point: [1250, 480] },
  { name: 'Millbrook', point: [950, -720] },
  { name: 'College Hill', point: [200, -1200] },
  { name: 'The Glebe', point: [-760, -880] },
];

// prettier-ignore
export const CENTRE_STREET_NAMES = [
  'Chapel Lane', 'Emmet Street', 'New Street', 'Parnell Street', 'Bakehouse Lane', 'Davitt Place', 'Friary Street',
  'Brewery Lane', 'Sarsfield Street', "Cooper's Row", 'Pound Lane', 'Mary Street', 'Tannery Lane', 'John Street',
  'Court Place', 'Wolfe Tone Street', 'Malthouse Lane', 'Francis Street', 'Bank Place', 'Shambles Lane',
];

// prettier-ignore
export const STREET_NAME_SUFFIXES = [
  'Avenue', 'Drive', 'Park', 'Crescent', 'Way', 'Grove', 'Heights', 'Lawn', 'Close', 'Court', 'View', 'Rise', 'Green',
  'Gardens', 'Place', 'Walk', 'Downs', 'Vale', 'Terrace', 'Mews',
];
