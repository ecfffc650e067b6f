import type { Alert } from '@plotling/core/contracts/alerts';
import type { Bed } from '@plotling/core/contracts/beds';
import type { CareLog, CareTask } from '@plotling/core/contracts/care';
import type { Climate } from '@plotling/core/contracts/climate';
import type { CoachMessage } from '@plotling/core/contracts/coach';
import type { Forecast } from '@plotling/core/contracts/forecast';
import type { LocalDate } from '@plotling/core/dates/localDate';
import type { Tier } from '@plotling/core/tiers/tiers';
import type { UnitSystem } from '@plotling/core/units/units';

/** What every provider knows about the user's garden. */
export interface GardenContext {
  today: LocalDate;
  tier: Tier;
  units: UnitSystem;
  climate: Climate;
  forecast: Forecast | null;
  beds: Bed[];
  careTasks: CareTask[];
  alerts: Alert[];
  /** Newest first. */
  recentCareLogs: Pick<CareLog, 'bedId' | 'type' | 'localDate' | 'note'>[];
  /** Newest first. */
  recentMessages: CoachMessage[];
}

export interface CoachRequest {
  /** Empty when the user sent only a photo. */
  question: string;
  /** A JPEG image. */
  photo: Buffer | null;
  context: GardenContext;
}
