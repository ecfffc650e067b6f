import type { AlertType } from '@plotling/core/contracts/alerts';
import type { CareLog } from '@plotling/core/contracts/care';
import type { Harvest } from '@plotling/core/contracts/harvests';
import type { Plant } from '@plotling/core/contracts/plants';
import type { Instant, LocalDate } from '@plotling/core/dates/localDate';

export interface ScoredPhoto {
  id: string;
  plantId: string;
  localDate: LocalDate;
  score: number;
  findings: { code: string; confidence: number }[];
  anomaly: boolean;
}

/** A completed write. In a creation event, `at` keeps the UTC offset that the phone sent. */
export type GardenEvent =
  | { type: 'careLogged' | 'careLogDeleted'; careLog: CareLog }
  | { type: 'harvestLogged' | 'harvestDeleted'; harvest: Harvest }
  | { type: 'checkedIn'; at: Instant }
  | { type: 'bedSaved' | 'routineSaved'; bedId: string }
  | { type: 'plantChanged'; plant: Plant }
  | { type: 'plantsEnded'; plantIds: string[] }
  | { type: 'photoScored'; photo: ScoredPhoto; earlierScores: number[] }
  | { type: 'alertConfirmed'; alertType: AlertType }
  | { type: 'journeyStepCompleted'; step: number }
  | { type: 'journeyCompleted' | 'seasonStarted' | 'questionAnswered' | 'profileChanged' | 'tierChanged' };
