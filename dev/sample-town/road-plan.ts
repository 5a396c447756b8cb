import type { OsmTags } from '@third-exit/server/osm/osm-elements';
import type { Point } from './plane-geometry';

/** Planned roads meet where they share one of these points. */
export const JUNCTIONS = {
  square: [0, 0],
  castleCorner: [-250, 10],
  marketCorner: [260, 30],
  church: [-20, 220],
  quay: [10, -150],
  innerWest: [-510, 40],
  innerNorthWest: [-440, 400],
  innerNorth: [30, 490],
  innerNorthEast: [420, 440],
  innerEast: [540, 90],
  innerSouthEast: [540, -640],
  innerSouth: [10, -560],
  innerSouthWest: [-520, -540],
  westQuay: [-540, -160],
  eastQuay: [570, -190],
  abbeyCross: [-930, 150],
  hospitalCross: [1100, 290],
  collegeCross: [-50, -950],
  ringWest: [-1400, 260],
  ringNorthWest: [-920, 1120],
  ringNorth: [100, 1420],
  ringNorthEast: [1170, 1230],
  ringEast: [1800, 450],
  ringSouthEast: [1400, -1150],
  ringSouth: [0, -1450],
  ringSouthWest: [-1080, -1050],
  tollPlaza: [1850, -150],
  motorwayEnd: [2900, 750],
  westCross: [-2700, 950],
  northWestCross: [-1800, 2300],
  northCross: [0, 2800],
  northEastCross: [2000, 2350],
  southEastCross: [2500, -1950],
  southCross: [-150, -2800],
  southWestCross: [-2400, -1750],
  westVillage: [-4600, 1700],
  northWestVillage: [-3000, 3700],
  northVillage: [300, 4600],
  northEastVillage: [3300, 3600],
  eastVillage: [4900, 300],
  southEastVillage: [3900, -3100],
  southVillage: [-400, -4500],
  southWestVillage: [-4100, -2700],
} as const satisfies Record<string, Point>;

type JunctionName = keyof typeof JUNCTIONS;

export interface PlannedRoad {
  tags: OsmTags;
  setting: 'town' | 'bypass' | 'dual_carriageway' | 'country';
  controlPoints: Point[];
}

type RoadStyle = Omit<PlannedRoad, 'controlPoints'>;

const MAIN_STREET: RoadStyle = { setting: 'town', tags: { highway: 'secondary', maxspeed: '50' } };
const TOWN_ROAD: RoadStyle = { setting: 'town', tags: { highway: 'tertiary', maxspeed: '50' } };
const ONE_WAY_STREET: RoadStyle = { setting: 'town', tags: { highway: 'unclassified', maxspeed: '30', oneway: 'yes' } };
const RESIDENTIAL_ROAD: RoadStyle = { setting: 'town', tags: { highway: 'residential', maxspeed: '30' } };
const RELIEF_ROAD: RoadStyle = { setting: 'bypass', tags: { highway: 'primary', maxspeed: '60' } };
const TOLL_ROAD: RoadStyle = { setting: 'bypass', tags: { highway: 'trunk', maxspeed: '80', toll: 'yes' } };
const DUAL_CARRIAGEWAY: RoadStyle = { setting: 'dual_carriageway', tags: { highway: 'trunk', maxspeed: '80' } };
const MOTORWAY: RoadStyle = { setting: 'dual_carriageway', tags: { highway: 'motorway', maxspeed: '120', ref: 'M99' } };
const REGIONAL_ROAD: RoadStyle = { setting: 'country', tags: { highway: 'secondary', maxspeed: '80' } };
const LOCAL_ROAD: RoadStyle = { setting: 'country', tags: { highway: 'tertiary', maxspeed: '60' } };

function planRoad(style: RoadStyle, name: string, positions: (JunctionName | Point)[]): PlannedRoad {
  const controlPoints = positions.map((position) => (typeof position === 'string' ? JUNCTIONS[position] : position));
  return { setting: style.setting, tags: { ...style.tags, name }, controlPoints };
}

/** A road ends at each full roundabout that it meets. */
export const PLANNED_ROADS: PlannedRoad[] = [
  planRoad(MAIN_STREET, 'Main Street', ['innerWest', 'castleCorner', 'square', 'marketCorner', 'innerEast']),
  planRoad(MAIN_STREET, 'Church Street', ['square', 'church', 'innerNorth']),
  planRoad(MAIN_STREET, 'Bridge Street', ['square', 'quay', [30, -380], 'innerSouth']),
  planRoad(MAIN_STREET, 'Abbey Road', ['innerWest', [-720, 70], 'abbeyCross', [-1170, 230], 'ringWest']),
  planRoad(MAIN_STREET, 'Station Road', ['innerNorth', [120, 850], [70, 1150], 'ringNorth']),
  planRoad(MAIN_STREET, 'Dublin Road', ['innerEast', [820, 160], 'hospitalCross', [1450, 400], 'ringEast']),
  planRoad(MAIN_STREET, 'College Road', ['innerSouth', 'collegeCross', [-50, -1200], 'ringSouth']),

  planRoad(ONE_WAY_STREET, 'Castle Street', ['castleCorner', [-220, 170], 'church']),
  planRoad(ONE_WAY_STREET, 'Market Street', ['church', [190, 200], 'marketCorner']),
  planRoad(ONE_WAY_STREET, "Merchant's Quay", ['quay', [-260, -170], 'westQuay']),
  planRoad(ONE_WAY_STREET, 'Custom House Quay', ['eastQuay', [290, -200], 'quay']),

  planRoad(TOWN_ROAD, 'Barrack Street', ['innerWest', [-500, 230], 'innerNorthWest']),
  planRoad(TOWN_ROAD, 'Convent Road', ['innerNorthWest', [-220, 480], 'innerNorth', [230, 490], 'innerNorthEast']),
  planRoad(TOWN_ROAD, 'Fair Green', ['innerNorthEast', [500, 270], 'innerEast']),
  planRoad(TOWN_ROAD, 'Mill Road', ['innerEast', 'eastQuay', [580, -480], 'innerSouthEast']),
  planRoad(TOWN_ROAD, 'Pearse Road', ['innerSouthEast', [280, -590], 'innerSouth', [-260, -570], 'innerSouthWest']),
  planRoad(TOWN_ROAD, 'Weir Road', ['innerSouthWest', [-550, -350], 'westQuay', 'innerWest']),
  planRoad(TOWN_ROAD, 'Windmill Hill', ['innerNorthWest', [-640, 600], [-740, 880], 'ringNorthWest']),
  planRoad(TOWN_ROAD, 'Racecourse Road', ['innerNorthEast', [640, 690], [930, 930], 'ringNorthEast']),
  planRoad(TOWN_ROAD, 'Creamery Road', ['innerSouthEast', [780, -860], [1120, -960], 'ringSouthEast']),
  planRoad(TOWN_ROAD, 'Glebe Road', ['innerSouthWest', [-730, -700], [-880, -900], 'ringSouthWest']),
  planRoad(TOWN_ROAD, "Friar's Walk", ['abbeyCross', [-860, 400], [-640, 600]]),
  planRoad(TOWN_ROAD, 'Hospital Road', [[640, 690], [940, 520], 'hospitalCross', [1080, -30], 'eastQuay']),
  planRoad(TOWN_ROAD, 'School Road', [[-730, -700], [-430, -900], 'collegeCross', [430, -1040], [780, -860]]),

  planRoad(RESIDENTIAL_ROAD, 'Water Street', ['castleCorner', [-260, -170]]),
  planRoad(RESIDENTIAL_ROAD, 'Cornmarket', ['marketCorner', [290, -200]]),
  planRoad(RESIDENTIAL_ROAD, 'Patrick Street', [
    [-220, 170],
    [-270, 320],
    [-220, 480],
  ]),
  planRoad(RESIDENTIAL_ROAD, 'Connolly Street', [
    [190, 200],
    [250, 340],
    [230, 490],
    [330, 680],
    [640, 690],
  ]),
  planRoad(RESIDENTIAL_ROAD, 'Ardnagreena Road', [
    [-740, 880],
    [-560, 1010],
    [-370, 1210],
    [70, 1150],
  ]),
  planRoad(RESIDENTIAL_ROAD, 'Highfield Road', [
    [70, 1150],
    [380, 1200],
    [700, 1140],
    [930, 930],
  ]),
  planRoad(RESIDENTIAL_ROAD, 'Clonbrannock Road', [
    [940, 520],
    [1170, 710],
    [1380, 620],
    [1450, 400],
  ]),
  planRoad(RESIDENTIAL_ROAD, 'Priory Road', [
    [-1170, 230],
    [-1110, 480],
    [-860, 400],
    [-680, 290],
    [-500, 230],
  ]),
  planRoad(RESIDENTIAL_ROAD, 'Whitethorn Road', [
    [-880, -900],
    [-590, -1170],
    [-320, -1250],
    [-50, -1200],
  ]),
  planRoad(RESIDENTIAL_ROAD, 'Sycamore Road', [
    [-50, -1200],
    [480, -1270],
    [940, -1190],
    [1120, -960],
  ]),
  planRoad(RESIDENTIAL_ROAD, 'Millbrook Road', [
    [1120, -960],
    [1150, -700],
    [880, -540],
    [580, -480],
  ]),
  planRoad(RESIDENTIAL_ROAD, 'Rowan Road', [
    [-260, -570],
    [-330, -740],
    [-430, -900],
    [-590, -1170],
  ]),
  planRoad(RESIDENTIAL_ROAD, 'Marian Road', [
    [280, -590],
    [390, -810],
    [430, -1040],
    [480, -1270],
  ]),

  planRoad(RELIEF_ROAD, 'Western Relief Road', ['ringSouthWest', [-1400, -450], 'ringWest']),
  planRoad(RELIEF_ROAD, 'Western Relief Road', ['ringWest', [-1260, 740], 'ringNorthWest']),
  planRoad(RELIEF_ROAD, 'Northern Relief Road', ['ringNorthWest', [-430, 1370], 'ringNorth']),
  planRoad(RELIEF_ROAD, 'Southern Relief Road', ['ringSouthEast', [720, -1430], 'ringSouth']),
  planRoad(RELIEF_ROAD, 'Southern Relief Road', ['ringSouth', [-600, -1360], 'ringSouthWest']),
  planRoad(DUAL_CARRIAGEWAY, 'Kilbrannock Bypass', ['ringNorth', [660, 1420], 'ringNorthEast']),
  planRoad(DUAL_CARRIAGEWAY, 'Kilbrannock Bypass', ['ringNorthEast', [1580, 900], 'ringEast']),
  planRoad(DUAL_CARRIAGEWAY, 'Eastern Link Road', ['ringEast', [2350, 560], 'motorwayEnd']),
  planRoad(TOLL_ROAD, 'Brannock Toll Bridge', ['ringEast', 'tollPlaza', [1720, -700], 'ringSouthEast']),
  planRoad(MOTORWAY, 'Eastern Motorway', ['motorwayEnd', [3800, 1200], [5000, 2300], [6400, 3100]]),

  planRoad(REGIONAL_ROAD, 'Glenarrig Road', ['ringWest', 'westCross', 'westVillage', [-6300, 2200]]),
  planRoad(REGIONAL_ROAD, 'Knockaderrin Road', ['ringNorth', 'northCross', 'northVillage', [600, 6000]]),
  planRoad(REGIONAL_ROAD, 'Templeorna Road', ['ringSouth', 'southCross', 'southVillage', [-300, -5900]]),
  planRoad(LOCAL_ROAD, 'Mountain Road', ['ringNorthWest', 'northWestCross', 'northWestVillage', [-3600, 5200]]),
  planRoad(LOCAL_ROAD, 'Old Coach Road', ['ringNorthEast', 'northEastCross', 'northEastVillage', [3900, 5100]]),
  planRoad(LOCAL_ROAD, 'Quarry Road', ['ringSouthEast', 'southEastCross', 'southEastVillage', [5500, -3900]]),
  planRoad(LOCAL_ROAD, 'Lough Road', ['ringSouthWest', 'southWestCross', 'southWestVillage', [-5300, -3900]]),
  planRoad(LOCAL_ROAD, 'Demesne Road', ['southCross', 'southWestCross', [-2850, -500], 'westCross', 'northWestCross']),
  planRoad(LOCAL_ROAD, 'Forge Road', ['northWestCross', 'northCross', 'northEastCross', 'motorwayEnd']),
  planRoad(LOCAL_ROAD, 'Ferry Road', ['motorwayEnd', [3100, 0], 'southEastCross', [1300, -2650], 'southCross']),
  planRoad(LOCAL_ROAD, 'Marsh Road', [[3100, 0], 'eastVillage', [6300, 200]]),
  planRoad(LOCAL_ROAD, 'Bog Road', ['southWestVillage', [-4900, -600], 'westVillage', 'northWestVillage']),
  planRoad(LOCAL_ROAD, 'High Road', ['northWestVillage', 'northVillage', 'northEastVillage']),
  planRoad(LOCAL_ROAD, 'Kiln Road', ['northEastVillage', 'eastVillage', 'southEastVillage']),
  planRoad(LOCAL_ROAD, 'Butter Road', ['southEastVillage', 'southVillage', 'southWestVillage']),
];

export const ROUNDABOUTS: { name: string; centre: Point; radiusM: number }[] = [
  { name: 'Fair Green Roundabout', centre: JUNCTIONS.innerNorthEast, radiusM: 15 },
  { name: 'Mill Roundabout', centre: JUNCTIONS.innerSouthEast, radiusM: 15 },
  { name: 'Abbey Roundabout', centre: JUNCTIONS.ringWest, radiusM: 22 },
  { name: 'Windmill Roundabout', centre: JUNCTIONS.ringNorthWest, radiusM: 22 },
  { name: 'Station Roundabout', centre: JUNCTIONS.ringNorth, radiusM: 30 },
  { name: 'Racecourse Roundabout', centre: JUNCTIONS.ringNorthEast, radiusM: 30 },
  { name: 'Dublin Road Roundabout', centre: JUNCTIONS.ringEast, radiusM: 34 },
  { name: 'Creamery Roundabout', centre: JUNCTIONS.ringSouthEast, radiusM: 22 },
  { name: 'College Roundabout', centre: JUNCTIONS.ringSouth, radiusM: 22 },
  { name: 'Glebe Roundabout', centre: JUNCTIONS.ringSouthWest, radiusM: 22 },
  { name: 'Eastgate Roundabout', centre: JUNCTIONS.motorwayEnd, radiusM: 38 },
];

const TRAFFIC_LIGHTS = { highway: 'traffic_signals' };
const MINI_ROUNDABOUT = { highway: 'mini_roundabout', direction: 'clockwise' };

export const TRAFFIC_CONTROLS: { point: Point; tags: OsmTags }[] = [
  { point: JUNCTIONS.square, tags: TRAFFIC_LIGHTS },
  { point: JUNCTIONS.innerWest, tags: TRAFFIC_LIGHTS },
  { point: JUNCTIONS.innerNorth, tags: TRAFFIC_LIGHTS },
  { point: JUNCTIONS.innerEast, tags: TRAFFIC_LIGHTS },
  { point: JUNCTIONS.innerSouth, tags: TRAFFIC_LIGHTS },
  { point: JUNCTIONS.hospitalCross, tags: TRAFFIC_LIGHTS },
  { point: JUNCTIONS.collegeCross, tags: TRAFFIC_LIGHTS },
  { point: JUNCTIONS.abbeyCross, tags: MINI_ROUNDABOUT },
  { point: JUNCTIONS.innerNorthWest, tags: MINI_ROUNDABOUT },
  { point: JUNCTIONS.innerSouthWest, tags: MINI_ROUNDABOUT },
  { point: JUNCTIONS.tollPlaza, tags: { barrier: 'toll_booth' } },
];
