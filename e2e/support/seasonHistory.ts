import { createBed, logCare, logHarvest } from '@plotling/backend/test/gardenFixtures';
import {
  acknowledgeCelebrations,
  checkInOnDates,
  insertPhotoScore,
  startNextSeason,
} from '@plotling/backend/test/progressFixtures';
import { listDates } from '@plotling/core/progress/calendarPeriods';

/** The weight in grams of each crop's harvests, by month and day. */
const HARVESTS_BY_CROP_ID = {
  tomato: { '07-18': 1100, '08-05': 1500, '08-24': 900, '09-08': 700 },
  basil: { '07-02': 90 },
  pepper: { '08-15': 450, '09-12': 380 },
  radish: { '05-28': 480 },
  lettuce: { '06-12': 620, '06-26': 400 },
  carrot: { '07-24': 1250 },
  pea: { '06-29': 430 },
};
const WEEKLY_SCORES = [72, 80, 76, 82, 86, 88, 64, 75, 83, 85, 90];

async function growSeason(backend, user, { year, cropCount, yieldFactor, careIntervalDays }) {
  await backend.setClock(`${year}-09-21T10:00:00-05:00`);
  const bed = await createBed(user, {
    cropIds: Object.keys(HARVESTS_BY_CROP_ID).slice(0, cropCount),
    plantedOn: `${year}-05-01`,
  });
  const dates = listDates({ startDate: `${year}-05-01`, endDate: `${year}-09-21` });

  for (const [dayIndex, date] of dates.entries()) {
    for (const [type, intervalDays] of Object.entries(careIntervalDays)) {
      if (dayIndex % intervalDays === 0)
        await logCare(user, { bedId: bed.id, type, at: `${date}T08:00:00-05:00` });
    }
  }
  for (const { id: plantId, cropId } of bed.plants) {
    for (const [monthDay, weightG] of Object.entries(HARVESTS_BY_CROP_ID[cropId])) {
      await logHarvest(user, {
        plantId,
        weightG: Math.round(weightG * yieldFactor),
        at: `${year}-${monthDay}T09:00:00-05:00`,
      });
    }
  }
  for (const [plantIndex, { id: plantId }] of bed.plants.slice(0, 3).entries()) {
    for (const [weekIndex, score] of WEEKLY_SCORES.slice(plantIndex, plantIndex + 9).entries()) {
      await insertPhotoScore(backend.dependencies, user, {
        plantId,
        localDate: dates[30 + weekIndex * 7],
        score,
        anomaly: plantIndex === 0 && score < 70,
      });
    }
  }
  return bed;
}

/** Creates a Cultivator with the seasons 2026 and 2027, and leaves the clock on 21 September 2027. */
export async function createUserWithHistory(backend) {
  await backend.setClock('2026-04-01T10:00:00-05:00');
  const user = await backend.createUser({ tier: 'cultivator' });
  const firstBed = await growSeason(backend, user, {
    year: 2026,
    cropCount: 5,
    yieldFactor: 0.8,
    careIntervalDays: { water: 6, feed: 40, pestCheck: 25 },
  });
  await user.delete(`/beds/${firstBed.id}`);
  await backend.setClock('2027-04-01T10:00:00-05:00');
  await startNextSeason(user);
  await growSeason(backend, user, {
    year: 2027,
    cropCount: 7,
    yieldFactor: 1,
    careIntervalDays: { water: 2, feed: 13, pestCheck: 5 },
  });
  await checkInOnDates(
    user,
    listDates({ startDate: '2027-09-05', endDate: '2027-09-21' }).filter((date) => date !== '2027-09-15'),
  );
  await acknowledgeCelebrations(user);
  return user;
}
