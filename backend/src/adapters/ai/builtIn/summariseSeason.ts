import type { UnitSystem } from '@plotling/core/units/units';

export interface SeasonSummaryRequest {
  seasonName: string;
  units: UnitSystem;
  /** The season's metric figures, serialisable as JSON. */
  figures: object;
}

// SCAFFOLD
export async function summariseSeason(_request: SeasonSummaryRequest): Promise<string> {
  throw new Error('summariseSeason is not implemented');
}
