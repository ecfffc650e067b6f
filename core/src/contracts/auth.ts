import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

const signInCodeSchema = z
  .string()
  .max(32)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `must have ${SIGN_IN_CODE_LENGTH} digits`);

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeVerificationSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });
export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export type CodeVerification = z.infer<typeof codeVerificationSchema>;
export type TokenPair = z.infer<typeof tokenPairSchema>;
