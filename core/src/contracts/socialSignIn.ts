import { z } from 'zod';

export const SOCIAL_PROVIDER_IDS = ['apple', 'google'] as const;

/** The error `reason` when a provider's email claim does not prove ownership of the address. */
export const UNPROVEN_EMAIL_REASON = 'unproven_email';

export const socialProviderIdSchema = z.enum(SOCIAL_PROVIDER_IDS);

export const authorizationSettingsSchema = z.object({
  authorizationEndpoint: z.string(),
  clientId: z.string(),
  /** The backend's callback, which the provider redirects to. */
  redirectUri: z.string(),
  /** The address that the callback relays the result to. */
  appRedirectUrl: z.string(),
  scopes: z.array(z.string()),
  supportsPkce: z.boolean(),
  extraParams: z.record(z.string(), z.string()),
});

export const authorizationGrantSchema = z.object({
  code: z.string().min(1).max(2048),
  codeVerifier: z.string().max(128).optional(),
  /** The provider received the SHA-256 hash of this value, in hexadecimal. */
  nonce: z.string().min(16).max(128),
});

export type SocialProviderId = z.infer<typeof socialProviderIdSchema>;
export type AuthorizationSettings = z.infer<typeof authorizationSettingsSchema>;
export type AuthorizationGrant = z.infer<typeof authorizationGrantSchema>;
