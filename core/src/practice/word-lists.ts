function createWordSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/));
}

/** Words that belong to a place name when they follow one: "Dublin Road" is not "Dublin". */
export const PLACE_NOUNS = createWordSet(`
  airport ave avenue beach bridge business campus castle center centre church city college cross east estate green
  harbour heights hill hospital hotel industrial lane lower north park point quay rd retail road school shopping south
  square st stadium station strand street terrace town university upper village west
`);

/** Words that belong to a place name when they precede one: "New Ross" is not "Ross". */
export const PLACE_ADJECTIVES = createWordSet('east high little lower main new north old south st upper west');

export const COUNTY_WORDS = createWordSet('co county');

/** The word after one of these is a person or a possession, even when a town has that name: "with Clara", "my Ford". */
export const PERSONAL_WORDS = createWordSet('brother daughter friend her his im instructor my our sister son with');

/** Town names that are also ordinary words: "junctions kill me", "in a rush". */
export const TOWN_HOMONYMS = createWordSet('convoy ford kill knock rush trim');

/** Words that often, but not always, introduce a place: "at Wilton", "bad at steering". */
export const WEAK_PREPOSITIONS = createWordSet('at by on out through thru to towards via');

/** The word before one of these is a verb: "roundabouts wreck my head". */
export const OBJECT_WORDS = createWordSet('it me my them us');

/** The word after one of these is a verb: "can't face roundabouts". */
export const NEGATED_AUXILIARIES = createWordSet('cannot cant doesnt dont mustnt shouldnt wont wouldnt');

/** Words that can stand between a topic and a marker that follows it: "tolls should be avoided". */
export const AUXILIARY_WORDS = createWordSet('a are be i id is must please rather should to will would');

/** Words that can end a clause after such a marker: "roundabouts not needed today". */
export const CLOSING_WORDS = createWordSet('needed please pls plz thank thanks today wanted way yet you');

/** A number after one of these is a time, an age, an ordinal or a repeat count. */
export const NON_DISTANCE_PREFIXES = createWordSet('after am at before by edt exit im is junction lesson till until x');

/** Words of a request that are not, by themselves, a place name. */
export const COMMON_WORDS = createWordSet(`
  a able about above absolutely abt across actually addition afraid after afternoon afterwards again ages ahead all
  allowed almost along already also always am amount an and another anticipation anxious any anyone anything anyway
  anywhere app approach approaching approx approximately april are area areas as asap ask at august auto automatic
  average away awful back bad badly basic basics bc be because been before begin beginner beginners being best better
  between big bigger biggest bit blind book booked both bout boyfriend brake braking brilliant bring brother brush
  brutal build but by can car cars case casual challenge challenging chance change changes changing check checks
  cheers circa circles circuit circular class close clutch come comfortable coming complex complicated confidence
  confident confuse confused confusing control corner corners cos costs could couldnt couple course cover coz crap
  cruise cuz da dad dark darkness daughter day days daytime december decent definitely desperate did didnt different
  difficult dinner direction discipline distance does doing done double down dread dreading drive driver drivers
  drives driving due during each early easier easy edt either else em end enough especially etc even evening ever
  every everything exactly exam exit exits experience extra fact fail failed failing fairly far fast father fear
  february feel feeling fella few fifth figure find finish first flat fog for fourth free friday friend friendly front
  frost full fun gaps gear gears general gentle get gets getting gimme girlfriend give go goes going gonna good got
  gotta great had half hand handle handy hang happy hard harder has have having he head heading heavy hello help her
  here hes hey hi him his hiya holidays hols home hope hopefully hopeless hoping hour hours house how howya i id idea
  ideally if ill im indicate indicating indicators instructor into is ish it its ive january judge july june junior
  keep keeps kind kinda km know lad lads lanes lap large last late lately later learner learning leave left length
  lesson lessons let lets licence light like likes limit limits little live lives living load local locally lol long
  longer look looking loop loops lot love lovely low lunch ma mad made main major make making mam mammy manoeuvre
  manoeuvres many march max maximum may maybe me medium mess messing might miles min mind minimum minor minutes mirror
  mirrors mix mixed mom monday month months morning most mother move moving much multi multilane multiple mum must my
  myself narrow nd nearest nearly needed nerves nervous new next nice night nor normal november novice now observation
  observations october of off often oh old on once one ones onto open or order other our out over own panic parked
  particular partner pass passed past pay paying people per perhaps permit petrified pick place places plan please pls
  plus plz position positioning possible possibly prefer preferably prep prepare pretty prob probably proper properly
  put quick quickly quite rain raining rake random rather reach reaction ready real really recently relaxed reverse
  right rly road roads roughly route routes rubbish run rusty safe said same saturday say says scare scared scares
  scary second see send september session several sharp she shes shite short shorter should show side signal
  signalling signals simple since single sister skill skills slow slowly small smaller snow so someplace something
  sometime somewhat somewhere son soon sorry sort sound speed spin spot spots stall stalling stand start starting
  starts stay staying steep steering stick still stop stopping stops straight streets stress struggle struggles
  struggling stuck stuff such suggest sun sunday super sure surprise ta take takes taking teach terrible terrified
  terrify test tester than thank thanks that thats the their them then theory there these they thing things think
  thinking third this tho those though through thru thursday thx tight till time times tiny tmr tmrw to today told
  tomoro tomorow tomorrow tonight too tops total tough towards training tricky trip trouble trying tuesday turn twice
  type under until up upto us use used useless using usual variety very via wanted wanting warm was wasnt way we weak
  weather wednesday wee week weekend weeks well were wet what whatever when where wherever which while who whole wide
  wife will wish wit with within work worried worst worth would wrong ya ye yeah year years yes yesterday yet you
  young your zone zones
`);
