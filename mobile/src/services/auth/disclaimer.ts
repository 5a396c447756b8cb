import { z } from 'zod';
import { createStoredValue } from '../storage/storedValue';

/** Increment this when the meaning of `SafetyNotice` changes. Every user then has to accept it again. */
export const DISCLAIMER_VERSION = 1;

const acceptanceSchema = z.object({
  disclaimerVersion: z.int(),
  /** True once an account holds this acceptance. It then counts for no other account. */
  isRecorded: z.boolean(),
});

export const storedAcceptance = createStoredValue({
  scope: 'device',
  key: 'disclaimerAcceptance',
  version: 1,
  schema: acceptanceSchema,
});
