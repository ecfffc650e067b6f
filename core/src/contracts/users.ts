import { z } from 'zod';
import { HEMISPHERES } from '../climate/climate';
import { TIERS } from '../tiers/tiers';
import { UNIT_SYSTEMS } from '../units/units';
import { ALERT_TYPES } from './alerts';
import { latSchema, lonSchema, monthDaySchema, monthlyNormalsSchema, zoneSchema } from './climate';
import { createTextSchema, idSchema, instantSchema, localDateSchema } from './primitives';

export const MAXIMUM_DISPLAY_NAME_LENGTH = 60;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  tier: z.enum(TIERS),
  units: z.enum(UNIT_SYSTEMS),
  /** Alert types that appear on Today without a push. */
  mutedAlertTypes: z.array(z.enum(ALERT_TYPES)),
  zone: zoneSchema.nullable(),
  lat: latSchema.nullable(),
  /** Null for a user who chose a zone without a location. `lat` then only carries the hemisphere. */
  lon: lonSchema.nullable(),
  placeName: z.string(),
  timeZone: z.string(),
  lastFrostDate: monthDaySchema.nullable(),
  firstFrostDate: monthDaySchema.nullable(),
  hasCustomFrostDates: z.boolean(),
  monthlyNormals: monthlyNormalsSchema.nullable(),
  xp: z.int(),
  rank: z.int(),
  streak: z.int(),
  freezes: z.int(),
  /** Lets the app derive `streak` and `freezes` for a later day while offline. */
  streakCheckpoint: z.object({ streak: z.int(), freezes: z.int(), lastActiveOn: localDateSchema.nullable() }),
  lastCheckIn: localDateSchema.nullable(),
  createdAt: instantSchema,
});

export const userChangesSchema = z
  .object({
    displayName: createTextSchema(MAXIMUM_DISPLAY_NAME_LENGTH),
    units: z.enum(UNIT_SYSTEMS),
    mutedAlertTypes: z.array(z.enum(ALERT_TYPES)).max(ALERT_TYPES.length),
    zone: zoneSchema,
    lat: latSchema,
    lon: lonSchema,
    placeName: createTextSchema(120),
    timeZone: createTextSchema(64),
    lastFrostDate: monthDaySchema.nullable(),
    firstFrostDate: monthDaySchema.nullable(),
    /** Replaces the user's own frost dates with the estimate. */
    hasCustomFrostDates: z.literal(false),
    /** Applies only to a user without a location. */
    hemisphere: z.enum(HEMISPHERES),
  })
  .partial();

export const supportContactSchema = z.object({ email: z.string().nullable() });

export type SupportContact = z.infer<typeof supportContactSchema>;
export type User = z.infer<typeof userSchema>;
export type UserChanges = z.infer<typeof userChangesSchema>;

/** The fields from which the server derives nothing, so the app can change them offline. */
export type PreferenceChanges = Pick<UserChanges, 'displayName' | 'units' | 'mutedAlertTypes'>;
