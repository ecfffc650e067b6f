import { DAY_MS } from '@plotling/core/dates/durations';
import { ApiError } from '../http/apiError';

/** `value` is an instant or a date. The 24-hour tolerance covers every time zone and a fast phone clock. */
export function assertNotFuture(fieldName: string, value: string, now: Date): void {
  if (Date.parse(value) > now.getTime() + DAY_MS) {
    throw new ApiError('future_date', `${fieldName} ${value} is more than 24 hours in the future`);
  }
}
