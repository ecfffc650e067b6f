import type { Forecast } from '@plotling/core/contracts/forecast';
import type { forecasts } from '../../database/schema';
import type { UserRow } from '../users/userRepository';

// SCAFFOLD
export function toForecast(
  _user: UserRow,
  _row: Pick<typeof forecasts.$inferSelect, 'fetchedAt' | 'days'> | null,
  _now: Date,
): Forecast | null {
  return null;
}
