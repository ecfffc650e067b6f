import { z } from 'zod';
import { localDateSchema } from './primitives';

export const streakDayQuerySchema = z.object({
  month: z
    .string()
    .refine((month) => localDateSchema.safeParse(`${month}-01`).success, 'must be a month as YYYY-MM'),
});

export const streakDaySchema = z.object({ localDate: localDateSchema, status: z.enum(['active', 'frozen']) });

export type StreakDay = z.infer<typeof streakDaySchema>;
