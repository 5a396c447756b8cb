import { z } from 'zod';
import { createStoredValue } from '../storage/storedValue';

/** Increment this when the meaning of `SafetyNotice` changes. Every user then has to accept it again. */
export const DISCLAIMER_VERSION = 1;

export const storedDisclaimerVersion = createStoredValue({
  scope: 'device',
  key: 'disclaimerVersion',
  version: 1,
  schema: z.int(),
});
