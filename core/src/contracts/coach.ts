import { z } from 'zod';
import { forecastSchema } from './forecast';
import { createTextSchema, idSchema, instantSchema } from './primitives';

export const COACH_ROLES = ['user', 'coach'] as const;
const COACH_SOURCES = ['photo', 'plants', 'careLog', 'forecast', 'climate', 'catalogue', 'articles'] as const;
export const MAXIMUM_QUESTION_LENGTH = 500;

export const coachQuestionSchema = z
  .object({
    id: idSchema,
    text: createTextSchema(MAXIMUM_QUESTION_LENGTH),
    photoKey: idSchema.nullable().default(null),
  })
  .refine(({ text, photoKey }) => text !== '' || photoKey !== null, {
    path: ['text'],
    error: 'must not be empty without a photoKey',
  });

const coachActionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('logCare'),
    careType: z.enum(['water', 'feed']),
    targets: z.array(z.object({ bedId: idSchema, plantId: idSchema.nullable() })),
  }),
  z.object({ type: z.literal('addToBed'), cropId: z.string() }),
]);

const answerDetailsSchema = z.object({
  /** The one-line conclusion that precedes the message's `text`. */
  verdict: z.string(),
  /** What the answer was based on. */
  sources: z.array(z.enum(COACH_SOURCES)),
  /** An unsure answer uses no question. */
  isUnsure: z.boolean().optional(),
  action: coachActionSchema.optional(),
  cropIds: z.array(z.string()).optional(),
  forecastDays: forecastSchema.shape.days.optional(),
  /** What a photo may show, likeliest first. */
  candidates: z
    .array(
      z.object({
        name: z.string(),
        confidence: z.number(),
        isHelpful: z.boolean(),
        howToTell: z.string(),
        advice: z.string(),
      }),
    )
    .optional(),
  relatedQuestions: z.array(z.string()).optional(),
});

export const coachMessageSchema = z.object({
  id: idSchema,
  userId: idSchema,
  role: z.enum(COACH_ROLES),
  text: z.string(),
  photoKey: idSchema.nullable(),
  at: instantSchema,
  /** Null for the user's messages. */
  details: answerDetailsSchema.nullable(),
});

export const coachUsageSchema = z.object({
  usedQuestionCount: z.int(),
  /** Null on a tier without a limit. */
  remainingQuestionCount: z.int().nullable(),
  resetsAt: instantSchema,
});

export const coachExchangeSchema = coachUsageSchema.extend({
  question: coachMessageSchema,
  reply: coachMessageSchema,
});

export type CoachQuestion = z.infer<typeof coachQuestionSchema>;
export type CoachAction = z.infer<typeof coachActionSchema>;
export type AnswerDetails = z.infer<typeof answerDetailsSchema>;
export type CoachAnswer = AnswerDetails & { text: string };
export type CoachMessage = z.infer<typeof coachMessageSchema>;
export type CoachUsage = z.infer<typeof coachUsageSchema>;
export type CoachExchange = z.infer<typeof coachExchangeSchema>;
