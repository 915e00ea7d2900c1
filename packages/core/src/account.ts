import {z} from 'zod';
import {plainDigits} from './numbers';

export const LOCALES = ['ar', 'en'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

export const emailSchema = z
  .string()
  .transform(text => plainDigits(text).trim().toLowerCase())
  .pipe(z.email('invalid_email').max(254, 'invalid_email'));

export const signInCodeSchema = z
  .string()
  .transform(text => plainDigits(text).replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'not_six_digits'));

export interface User {
  id: string;
  email: string;
  locale: Locale;
  disclaimerAcceptedAt: string | null;
  /** True only while a grant covers the server's current disclosure. */
  aiConsent: boolean;
  /** When the standing grant was given; null before any and after a revocation. */
  aiConsentAt: string | null;
  /** Set by a revocation and cleared by the next grant. */
  aiConsentRevokedAt: string | null;
  createdAt: string;
}

export const accountPatchSchema = z.object({
  locale: localeSchema.optional(),
  disclaimerAccepted: z.boolean().optional(),
  aiConsent: z.boolean().optional(),
  disclosureVersion: z.string().max(100).optional(),
});
export type AccountPatch = z.infer<typeof accountPatchSchema>;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** The reply to `POST /auth/code`: where the code went. */
export interface CodeDelivery {
  delivery: 'email' | 'terminal';
}

export interface Disclosure {
  version: string;
  recipient: string;
  retention: string;
  /** Whether search words are passed to USDA FoodData Central. */
  searchGoesToUsda: boolean;
}
