import { describe, expect, it } from 'vitest';
import { instantSchema } from './primitives';

describe('instantSchema', () => {
  it('accepts nanoseconds', () => {
    expect(instantSchema.safeParse('2027-05-11T09:00:00.123456789-05:00').success).toBe(true);
  });

  it('refuses a fraction that is too long for PostgreSQL', () => {
    expect(instantSchema.safeParse(`2027-05-11T09:00:00.${'9'.repeat(200)}Z`).success).toBe(false);
  });

  it('refuses an instant whose UTC year is before the minimum', () => {
    expect(instantSchema.safeParse('1990-01-01T00:00:00+14:00').success).toBe(false);
  });
});
