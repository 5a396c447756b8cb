import {
  DEFAULT_DISTANCE_KM,
  MAX_DISTANCE_KM,
  MIN_DISTANCE_KM,
  resolveAvoidOptions,
  SKILLS,
  type AvoidOption,
  type Notice,
  type PracticeRequestBody,
  type Skill,
} from '../api';
import { clampValue } from '../math';
import { createClampNotice, createTopicNotice, listPlaceNotices, UNNAMED_PLACE_NOTICE } from './notices';
import { parseRequestText } from './parse-request-text';
import type { PlaceMention, PlacePredicate } from './place-mentions';
import type { Quantity } from './quantities';
import type { Mention, Stance } from './stances';
import type { Topic } from './vocabulary';

/** Mean speeds at a learner's pace, which give the first estimate of the distance for a duration. */
const TOWN_SPEED_KMH = 25;
const OPEN_ROAD_SPEED_KMH = 36;

export interface InterpretedRequest {
  /** As the user typed it, and possibly unknown. Null when the request names no place or has a `start`. */
  place: string | null;
  skill: Skill | null;
  distanceKm: number;
  /** Present when `distanceKm` is an estimate for this duration. A clamped distance is not. */
  durationMin?: number;
  /** Always includes motorways. */
  avoid: AvoidOption[];
  notices: Notice[];
}

/**
 * Combines the free text and the structured fields of a request. A field overrides the text, except that the avoid
 * options of both apply. `isKnownPlace` decides where a place name starts and ends.
 */
export function interpretPracticeRequest(body: PracticeRequestBody, isKnownPlace: PlacePredicate): InterpretedRequest {
  const { places, mentions, quantity, hasUnnamedPlace } = parseRequestText(body.text ?? '', isKnownPlace);
  const startPlace = body.start ? undefined : chooseStartPlace(places);
  const place = body.start ? null : (body.place ?? startPlace?.text ?? null);
  const skill = body.skill ?? findRequestedSkill(mentions);
  const requestedDistanceKm = body.distanceKm ?? convertToDistanceKm(quantity, skill);
  const distanceKm = clampDistanceKm(requestedDistanceKm);
  const isClamped = distanceKm !== requestedDistanceKm;
  const usesDuration = body.distanceKm === undefined && !isClamped && quantity !== null && 'durationMin' in quantity;
  const durationMin = usesDuration ? Math.round(quantity.durationMin) : undefined;
  const avoid = resolveAvoidOptions([...(body.avoid ?? []), ...listTopics(mentions, 'excluded')]);

  const startsInUserTown = !body.start && place === null;
  const unusedPlaces = places.filter(
    (mention) => mention !== startPlace && (startsInUserTown || mention.evidence !== 'unlikely'),
  );
  const notices = [
    isClamped ? createClampNotice(distanceKm) : null,
    hasUnnamedPlace && startsInUserTown ? UNNAMED_PLACE_NOTICE : null,
    ...mentions.map((mention) => createTopicNotice(mention, skill)),
    ...listPlaceNotices(unusedPlaces),
  ].filter((notice) => notice !== null);
  const distinctNotices = [...new Map(notices.map((notice) => [notice.message, notice])).values()];
  return { place, skill, distanceKm, durationMin, avoid, notices: distinctNotices };
}

export function clampDistanceKm(distanceKm: number): number {
  return clampValue(distanceKm, MIN_DISTANCE_KM, MAX_DISTANCE_KM);
}

/** An unknown place that the text states first is chosen over a later known one, so that the request fails on it. */
function chooseStartPlace(places: readonly PlaceMention[]): PlaceMention | undefined {
  return places.find(({ isExcluded, evidence }) => !isExcluded && (evidence === 'known' || evidence === 'stated'));
}

/** A skill that the text both requests and excludes, as in "roundabouts, actually no roundabouts", is not chosen. */
function findRequestedSkill(mentions: readonly Mention[]): Skill | null {
  const topics = listTopics(mentions, 'requested').filter(
    // Both at once for dual carriageways is a conflict of options, which the caller reports.
    (topic) => topic === 'dual_carriageways' || !listTopics(mentions, 'excluded').includes(topic),
  );
  return topics.flatMap((topic) => SKILLS.filter((skill) => skill === topic))[0] ?? null;
}

function listTopics(mentions: readonly Mention[], stance: Stance): Topic[] {
  return mentions.filter((mention) => mention.stance === stance).map(({ topic }) => topic);
}

function convertToDistanceKm(quantity: Quantity | null, skill: Skill | null): number {
  if (!quantity) return DEFAULT_DISTANCE_KM;
  const speedKmh = skill === 'country_roads' || skill === 'dual_carriageways' ? OPEN_ROAD_SPEED_KMH : TOWN_SPEED_KMH;
  const distanceKm = 'distanceKm' in quantity ? quantity.distanceKm : (quantity.durationMin / 60) * speedKmh;
  return Math.round(distanceKm * 10) / 10;
}
