// With this entry point's metadata, only a mobile number is valid.
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { idSchema } from './fields';
import { displayNameSchema, userSchema } from './users';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const DEFAULT_COUNTRY = 'IE';
const INVALID_PHONE_MESSAGE = 'Enter a mobile number, like 087 123 4567.';

/** Accepts a mobile number as people type it, Irish by default, and outputs E.164. */
export const phoneSchema = z
  .string(INVALID_PHONE_MESSAGE)
  .max(40, INVALID_PHONE_MESSAGE)
  .transform((text, context) => {
    const phoneNumber = parsePhoneNumberFromString(text.replace(/\s/g, ''), DEFAULT_COUNTRY);
    if (phoneNumber?.isValid()) return String(phoneNumber.number);
    context.addIssue({ code: 'custom', message: INVALID_PHONE_MESSAGE });
    return z.NEVER;
  });

/** Formats an E.164 number for display: in national form for Ireland, and in international form otherwise. */
export function formatPhoneNumber(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  return phoneNumber.country === DEFAULT_COUNTRY ? phoneNumber.formatNational() : phoneNumber.formatInternational();
}

const passwordSchema = z
  .string('Enter your password.')
  .normalize('NFKC')
  .min(1, 'Enter your password.')
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);
const smsCodeSchema = z
  .string('Enter the 6-digit code.')
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6-digit code.');
/** Groups the tokens that one phone receives for a user. Logout revokes the whole group. */
const installationIdSchema = idSchema.optional();

export const smsCodeBodySchema = z.object({ phone: phoneSchema, purpose: z.enum(['register', 'reset']) });
export type SmsCodeBody = z.infer<typeof smsCodeBodySchema>;

export const loginBodySchema = z.object({
  phone: phoneSchema,
  password: passwordSchema,
  installationId: installationIdSchema,
});
export type LoginBody = z.infer<typeof loginBodySchema>;

export const resetPasswordBodySchema = z.object({
  phone: phoneSchema,
  code: smsCodeSchema,
  password: newPasswordSchema,
});
export type ResetPasswordBody = z.infer<typeof resetPasswordBodySchema>;

export const registerBodySchema = resetPasswordBodySchema.extend({
  displayName: displayNameSchema,
  installationId: installationIdSchema,
});
export type RegisterBody = z.infer<typeof registerBodySchema>;

export const authResponseSchema = z.object({ token: z.string(), user: userSchema });
export type AuthResponse = z.infer<typeof authResponseSchema>;
