import {
  DEFAULT_DISTANCE_KM,
  practiceRequestBodySchema,
  resolveAvoidOptions,
  type AvoidOption,
  type Skill,
} from '@third-exit/core/api';
import { z } from 'zod';

export interface PracticeFormValues {
  mode: 'text' | 'options';
  text: string;
  place: string;
  skill: Skill | null;
  distanceKm: number;
  avoid: AvoidOption[];
  isStartingHere: boolean;
}

export const INITIAL_PRACTICE_VALUES: PracticeFormValues = {
  mode: 'text',
  text: '',
  place: '',
  skill: null,
  distanceKm: DEFAULT_DISTANCE_KM,
  avoid: resolveAvoidOptions(),
  isStartingHere: false,
};

/** Returns only the visible fields, so that a value in the other mode never changes the request. */
function selectVisibleFields({ mode, text, place, skill, distanceKm, avoid, isStartingHere }: PracticeFormValues) {
  if (mode === 'text') return { text };
  const hasPlace = !isStartingHere && place.trim() !== '';
  return { place: hasPlace ? place : undefined, skill: skill ?? undefined, distanceKm, avoid };
}

export const practiceFormSchema = z.preprocess(selectVisibleFields, practiceRequestBodySchema);
