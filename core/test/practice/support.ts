import { interpretPracticeRequest } from '../../src/practice';
import { splitIntoWords } from '../../src/text';

const KNOWN_PLACES = new Set(
  `athlone, ballincollig, bishopstown, blackrock, blackrock co louth, blanchardstown, blarney, bray, carrick on shannon,
  carrigaline, clara, cork, cork city, cork city centre, douglas, douglas co cork, douglas road, drogheda, dublin,
  dun laoghaire, ennis, finglas, ford, galway, glanmire, hospital, kill, kinsale, kinsale road roundabout, letterkenny,
  limerick, limerick junction, long lane, lucan, main street, main street midleton, mallow, midleton, naas, navan, new ross,
  patricks hill, phoenix park, raheny, rush, six mile bridge, swords, tallaght, the lough, tralee, turners cross,
  walkinstown roundabout, wilton`.split(/,\s+/),
);

export function isKnownPlace(text) {
  return KNOWN_PLACES.has(splitIntoWords(text).join(' '));
}

export function interpretText(text, fields = {}) {
  return interpretPracticeRequest({ text, ...fields }, isKnownPlace);
}

/** Returns the values that differ from an empty request's, with the notices reduced to their count. */
export function summarizeText(text) {
  const { place, skill, distanceKm, avoid, notices } = interpretText(text);
  return {
    ...(place !== null && { place }),
    ...(skill !== null && { skill }),
    ...(distanceKm !== 10 && { km: distanceKm }),
    ...(avoid.length > 1 && { avoid: avoid.slice(1).join() }),
    ...(notices.length > 0 && { noticeCount: notices.length }),
  };
}
