import type { Skill } from '../api';

/** Something that a request can ask for or exclude. */
export type Topic = Skill | 'motorways' | 'tolls' | UnsupportedTopic;

export type UnsupportedTopic =
  | 'hills'
  | 'parking'
  | 'reversing'
  | 'turnabouts'
  | 'emergency_stops'
  | 'overtaking'
  | 'lane_changes'
  | 'speed_ramps'
  | 'crossings'
  | 'one_way_streets'
  | 'bus_lanes'
  | 'tunnels'
  | 'main_roads'
  | 'narrow_roads'
  | 'town_centres'
  | 'traffic'
  | 'test_routes';

/** A phrase that sets the meaning of the topics or the place next to it. */
export type Marker =
  | 'negation'
  | 'adjacent_negation'
  | 'affirmation'
  | 'tolerance'
  | 'reaffirmation'
  | 'preposition'
  | 'unnamed_place'
  | 'idiom';

// Each pattern is a regular expression over lower-case words, without apostrophes, separated by single spaces.
// The longest match wins, so "not good at" is an affirmation although "not" is a negation.

const ROADS = '(roads?|streets?|lanes?|routes?|driving|drive|areas?)';
const TURNS = '(hand )?(turns?|turnings?|corners?|handers?)';
const NOT = '(not|never|dont|do not|doesnt|wouldnt|shouldnt|mustnt|cant|cannot|havent|have not|isnt|arent|amnt|no)';

export const TOPIC_PATTERNS: Record<Topic, string[]> = {
  roundabouts: [
    '(mini )?round ?a? ?bouts?',
    'r ?a?bouts?',
    'rbts?',
    `((turning|going|turn) )?(left|right|straight)( ${TURNS})? (at|on) (an? |the )?roundabouts?`,
  ],
  junctions: [
    '(t ?|box )?junctions?',
    'jcts?',
    'jctns?',
    'cross ?roads',
    'intersections?',
    '(stop|yield) signs?',
    'yellow box(es)?',
    'right of way',
    'turns',
    'turning',
    `(turning )?(lefts? (and |or )?rights?|rights? (and |or )?lefts?)( ${TURNS})?`,
  ],
  right_turns: [`(right|rite|rt|rh) ?${TURNS}`, '(turns?|turning) (to the )?right', 'rights'],
  left_turns: [`(left|lt|lh) ?${TURNS}`, '(turns?|turning) (to the )?left', 'lefts'],
  traffic_lights: ['(traffic|filter|red) ?(lights?|lites|signals?|arrows?)', 'lights'],
  dual_carriageways: [
    '(dual|duel|jewel|duall?e) ?(car+[ia]*d?ge?|carry) ?(ways?)?',
    'dual (c ?ways?|carriages)',
    'carriage ?ways?',
    'duall?(ers?|s)?',
    'dcs?',
  ],
  country_roads: [
    `(country|rural|back|bendy|winding|windy|twisty) ?${ROADS}`,
    'county roads',
    `narrow (country|rural) ${ROADS}`,
    'country( ?side)?',
    'rural',
    'boreens?',
    'bends',
  ],
  quiet_roads: [
    `(quiet|quieter|quite|calm|easy|slow|side|residential) ?${ROADS}`,
    'quiet(er)?',
    '(housing )?estates',
    '(an|housing) estate',
    'residential',
    '(somewhere|something|nice and) (quite|easy|handy)',
  ],
  motorways: ['motor ?ways?', 'm ?ways?', 'highways?', 'm\\d{1,2}'],
  tolls: ['(m50 )?toll(s|ed)?( ?(roads?|bridges?|booths?|plazas?))?', 'tols?', 'toles?', 'eflow'],
  hills: ['(hill|handbrake) ?starts?', 'hills', 'hilly', '(on )?a hill'],
  parking: ['(parallel|reverse|bay) park(ing|s)?', 'parking', 'car ?parks?', 'to park'],
  reversing: ['revers(e|es|ing)( (a?round )?(an? |the )?(corners?|bends?))?'],
  turnabouts: ['turn ?abouts?', '(3|three) ?(point|pt) ?turns?', 'u ?turns?', 'turn in the road'],
  emergency_stops: ['emergency (stops?|braking)'],
  overtaking: ['overtak(e|es|ing)'],
  lane_changes: ['lane chang(es?|ing)', '(changing|change|switching) lanes?', 'merging', 'slip roads?'],
  speed_ramps: ['(speed )?(ramps|bumps|humps)'],
  crossings: ['(pedestrian|zebra|level|pelican) crossings?', 'crossings'],
  one_way_streets: ['one ?ways?( (streets?|systems?|roads?))?'],
  bus_lanes: ['(bus|cycle|bike) lanes?', '(luas|tram) (lines?|tracks?)', 'luas'],
  tunnels: ['(port |jack lynch )?tunnels?'],
  main_roads: ['(main|national|fast|big|major|n) roads?', '(80|100) ?(km h|kmh|kph|km|k)? roads', 'bypass(es)?'],
  narrow_roads: [`narrow ${ROADS}`],
  town_centres: ['(city|town)( (centre|center))?'],
  traffic: ['traffic', 'rush hour', `busy( ${ROADS})?`],
  test_routes: ['test (routes?|course)', 'mock tests?', 'pre ?tests?', 'routes? (that )?the testers? (uses?|takes?)'],
};

export const MARKER_PATTERNS: Record<Marker, string[]> = {
  negation: [
    NOT,
    'avoid(s|ing|ed)?|without|w o|skip(ping)?|except|excl|exclud(e|ing)|minus|fewer|less|zero|none|nothing|neither|nope|wont|nowhere',
    '(stay|stays|staying|keep|keeps|keeping)( me| us| it)? (off|out of|clear of)|away from|steer(ing)? clear of|leave out',
    '(anything|anywhere|everything) (but|bar)|instead of|rather than|other than|apart from',
    'hates?|cant stand|sick of|fed up (of|with)|tired of|(had|done|did) enough( of)?|no more|no need for',
    `${NOT} (want|wanna|need|like|ready|allowed)( (to|for))?( (do|try|practi[sc]e|learn|work on))?`,
    `(not|dont|do not) (do|include|give me|practi[sc]e)|${NOT} (too many|as many|a lot of|lots of)`,
    'a miss|are out|to a minimum|for another (day|time)|can (wait|\\w+ off)',
  ],
  // These negate only what directly follows: "forget roundabouts", but not "I forget to indicate at roundabouts".
  adjacent_negation: [
    '(forget( about)?|ditch|dodge|drop|scrap|lose|omit|ban|cut out|cut down on|go easy on|minimi[sz]e)( the| any)?',
    '(done|finished|cba|cant be (bothered|arsed)) with( the)?',
    'bypass the|sans|minimal|as few|very few|fewest|least|(hardly|barely) any|0',
  ],
  affirmation: [
    'practi[sc](e|es|ing)|work(ing)? on|focus(ing)? on|wants?|wanna|needs?|id like|give me|do|try|learn|improve',
    'just|only|mostly|mainly|more|lots|loads|plenty|a lot of|a few|some|includ(e|ing)|nothing (but|except|only)',
    `${NOT} ((very|too|so|(all )?that|much|any|really|feel|feeling) )?(good|great|confident|comfortable|sure|used to|the best)`,
    '(get|getting|be|become|was) ((very|really|any) )?good|wouldnt (mind|say no to)',
    `(cant|cannot) (do|get|manage|handle)|${NOT} (understand|know how)|dont get`,
    'no (idea|clue|experience|confidence)|havent a clue',
    '(never|havent|have not|not) (done|tried|driven|been on|practi[sc]ed)',
  ],
  tolerance: [
    `${NOT} (mind|care about|avoid)`,
    'no (problem|bother)( with)?',
    'no need to avoid',
    '(ok|okay|fine|grand|alright)( with| at)?',
    'happy (with|to pay)',
    'good at|already (did|done)',
  ],
  reaffirmation: ['(practi[sc]e|work on|learn|better at|do more of) (them|those|these)', 'need (the|more) practi[sc]e'],
  preposition: [
    'near(by)?( to)?|nr|around|round|arnd|in|from|outside( of)?|out by|beside|close to|next to|not (too )?far from',
    '(start|starts|starting|begin|beginning) (at|in|from|on|near)',
    'within \\d+ \\w+ of',
  ],
  unnamed_place: [
    '(near|around|from|close to) (me|here|home|my (house|home|location|place|gaff))',
    '(near|a?round|from|in|close to) (work|my (work|school|college)|(my|the) (estate|block|(driving )?test cent(re|er)))',
    'where i ?a?m( parked)?',
    '(my )?current location',
  ],
  idiom: [
    `${NOT} (more|longer|further|less|shorter) than`,
    'not (too )?(long|far|short|hard|over)',
    'nothing (too )?(long|far|hard|mad|scary|fancy)',
    '(less|more) than',
    'test cent(re|er)',
    'right now|no rush|(in|on|of) the road|in the mood',
    '\\d+ (km h|km hr|km per hour|kmh|kmph|kph|mph)',
    '\\d+ (km |k )?(zones?|limits?|speed)',
  ],
};

/** A word that is not in the word lists is read as one of these when it is a typing error away. */
export const SPELLING_DICTIONARY = (
  'roundabouts roundabout junctions junction intersections crossroads right left turns turning traffic lights dual ' +
  'carriageways carriageway carriage country countryside quiet residential roads streets motorways motorway tolls ' +
  'parallel parking reversing turnabout overtaking avoid avoiding without practise practising near around about ' +
  'kilometres kilometre kilometers miles minutes hour please rights lefts'
).split(' ');
