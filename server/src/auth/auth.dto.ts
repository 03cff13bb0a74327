import {z} from 'zod';

import {timezoneSchema} from '../settings/settings.dto.js';

export const consentQuerySchema = z.object({
  redirectUri: z.string().max(2048).describe('One of APP_REDIRECT_URLS.'),
  codeChallenge: z
    .string()
    .regex(/^[\w-]{43}$/, 'Expected a base64url SHA-256 digest'),
  state: z.string().min(1).max(256),
  loginHint: z
    .string()
    .max(320)
    .optional()
    .describe('The address that Google preselects.'),
});
export type ConsentQuery = z.infer<typeof consentQuerySchema>;

export const consentResultSchema = z.object({
  state: z.string().max(4096),
  code: z.string().max(2048).optional(),
  error: z.string().max(256).optional(),
});
export type ConsentResult = z.infer<typeof consentResultSchema>;

export const signInRequestSchema = z
  .object({
    code: z.string().min(1).max(2048),
    codeVerifier: z
      .string()
      .regex(
        /^[\w.~-]{43,128}$/,
        'Expected a PKCE verifier of 43 to 128 characters',
      ),
    timezone: timezoneSchema.describe('The initial timezone of a new account.'),
    expectedAccountId: z
      .uuid()
      .optional()
      .describe('Refuses any other Google account. A bearer token implies it.'),
  })
  .meta({id: 'SignInRequest'});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const sessionSchema = z
  .object({sessionToken: z.string(), accountId: z.uuid()})
  .meta({id: 'Session'});
export type SessionDto = z.infer<typeof sessionSchema>;
