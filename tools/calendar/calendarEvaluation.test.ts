import { describe, expect, it } from 'vitest';
import { compareWindows } from './compareWindows';
import { matchPublishedCrop } from './matchPublishedCrop';
import { parsePublishedCalendars } from './publishedCalendars';

const createRange = (startDay, endDay) => ({ startDay, endDay });

describe('compareWindows', () => {
  it.each([
    [14, true],
    [15, false],
  ])('at a distance of %i days, returns isMatch %s', (distance, isMatch) => {
    expect(
      compareWindows([createRange(100, 100)], [createRange(100 + distance, 100 + distance)]).isMatch,
    ).toBe(isMatch);
  });

  it('measures distance across New Year', () => {
    expect(compareWindows([createRange(360, 365)], [createRange(1, 5)]).isMatch).toBe(true);
  });

  it('rejects a year-round window for its precision', () => {
    expect(compareWindows([createRange(1, 365)], [createRange(100, 130)])).toMatchObject({
      recall: 1,
      isMatch: false,
    });
  });

  it('rejects a window that covers exactly half of the published days', () => {
    const publishedRanges = [createRange(100, 130), createRange(200, 230)];

    expect(compareWindows([createRange(100, 130)], publishedRanges)).toMatchObject({
      recall: 0.5,
      isMatch: false,
    });
  });

  it('rejects an empty calendar', () => {
    expect(compareWindows([], [createRange(100, 130)]).isMatch).toBe(false);
  });
});

describe('matchPublishedCrop', () => {
  it.each([
    ['Tomatoes', 'tomato'],
    ['Potatoes (sweet)', 'sweet-potato'],
    ['Cabbage, Chinese', 'napa-cabbage'],
  ])('maps "%s" to %s', (publishedName, expectedCropId) => {
    expect(matchPublishedCrop(publishedName).id).toBe(expectedCropId);
  });

  it('returns null for a crop outside the catalogue', () => {
    expect(matchPublishedCrop('Cassava')).toBeNull();
  });
});

describe('parsePublishedCalendars', () => {
  const header = 'location,zip,crop,start,end\n';

  it('groups the rows of one location and crop', () => {
    const calendars = parsePublishedCalendars(
      `${header}Town,02134,Kale,01-01,01-10\nTown,02134,Kale,02-01,02-10`,
    );

    expect(calendars.map(({ ranges }) => ranges)).toEqual([[createRange(1, 10), createRange(32, 41)]]);
  });

  it('continues a range across New Year', () => {
    expect(parsePublishedCalendars(`${header}Town,02134,Kale,12-31,01-02`)[0].ranges).toEqual([
      createRange(365, 367),
    ]);
  });
});
