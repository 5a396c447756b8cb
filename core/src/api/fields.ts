import { z } from 'zod';

export const idSchema = z.guid();
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine((text) => Date.parse(text) >= 0 && Date.parse(text) < Date.UTC(3000, 0), 'Year must be from 1970 to 2999');
export const coordinateSchema = z.object({ lat: z.number().min(-85).max(85), lon: z.number().min(-180).max(180) });

/** Returns a schema for one line of user text. It collapses white space and rejects control characters. */
export function createTextSchema(maxLength: number, emptyMessage: string) {
  return z
    .string(emptyMessage)
    .overwrite((text) => text.normalize('NFC').replace(/\s+/g, ' ').trim())
    .min(1, emptyMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer.`)
    .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'Remove the hidden characters from this text.');
}
