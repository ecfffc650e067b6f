import type { AlertDetails, AlertPlant, AlertType } from '../contracts/alerts';
import type { Plant } from '../contracts/plants';
import type { LocalDate } from '../dates/localDate';

export interface GrowingPlant extends AlertPlant, Pick<Plant, 'variety' | 'lastFedOn' | 'lastHarvestOn'> {
  plantedOn: LocalDate;
}

/** An alert that a rule proposes. A user has at most one alert per type, `targetId` and `occurrence`. */
export interface AlertCandidate {
  targetId: string;
  occurrence: string;
  plants: AlertPlant[];
  details: AlertDetails;
}

/** The part of a stored alert that the rules need. */
export interface KnownAlert {
  id: string;
  type: AlertType;
  targetId: string;
  occurrence: string;
  plantCount: number;
  /** Whole days since its creation. */
  ageDays: number;
  /** `unsent` and `expired` alerts are open too. `unsent` means that no push has been attempted. */
  status: 'unsent' | 'open' | 'expired' | 'closed';
  /** Set only for open frost and drought alerts. */
  details: AlertDetails | null;
}

export function isSameAlert(alert: KnownAlert, candidate: AlertCandidate): boolean {
  return (
    alert.type === candidate.details.type &&
    alert.targetId === candidate.targetId &&
    alert.occurrence === candidate.occurrence
  );
}
