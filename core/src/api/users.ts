import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from './fields';
import { townIdSchema, townSchema } from './towns';

export const LINK_CODE_LENGTH = 6;

const roleSchema = z.enum(['learner', 'companion', 'reviewer']);
export type Role = z.infer<typeof roleSchema>;

export const displayNameSchema = createTextSchema(60, 'Enter your name.');

export const userSchema = z.object({
  id: idSchema,
  phone: z.string(),
  /** Null until Role setup is complete. */
  role: roleSchema.nullable(),
  displayName: z.string(),
  townId: townIdSchema.nullable(),
  town: townSchema.nullable(),
  disclaimerVersion: z.int(),
  biometricEnabled: z.boolean(),
  linkCode: z.string(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const updateUserBodySchema = z
  .object({
    role: roleSchema.exclude(['reviewer']),
    townId: townIdSchema,
    displayName: displayNameSchema,
    disclaimerVersion: z.int32().min(0),
    biometricEnabled: z.boolean(),
  })
  .partial();
export type UpdateUserBody = z.infer<typeof updateUserBodySchema>;

export const companionLinkSchema = z.object({
  id: idSchema,
  learnerId: idSchema,
  learnerName: z.string(),
  companionId: idSchema,
  companionName: z.string(),
  createdAt: timestampSchema,
});
export type CompanionLink = z.infer<typeof companionLinkSchema>;

export const companionLinkBodySchema = z.object({
  linkCode: z
    .string('Enter the link code.')
    .overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase())
    .regex(new RegExp(`^[A-Z0-9]{${LINK_CODE_LENGTH}}$`), `A link code has ${LINK_CODE_LENGTH} letters and numbers.`),
});
export type CompanionLinkBody = z.infer<typeof companionLinkBodySchema>;

export const deletionRequestSchema = z.object({
  id: idSchema,
  userId: idSchema,
  requestedAt: timestampSchema,
  state: z.enum(['received', 'done']),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
