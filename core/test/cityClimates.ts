import { buildClimate } from './builders';

function buildCityClimate(zone, lat, [lastFrostDate, firstFrostDate], monthlyNormals) {
  return buildClimate({ zone, lat, lastFrostDate, firstFrostDate, monthlyNormals });
}

/** Approximate climates, one of each kind that the calendar distinguishes. */
export const CITY_CLIMATES = {
  Minneapolis: buildClimate(),
  Fairbanks: buildCityClimate('2b', 65, ['05-15', '09-09'], {
    minC: [-26, -23, -19, -6, 3, 10, 11, 8, 2, -8, -19, -24],
    maxC: [-18, -11, -4, 8, 17, 22, 23, 19, 13, 1, -11, -16],
  }),
  London: buildCityClimate('9a', 52, ['03-07', '11-24'], {
    minC: [3, 3, 4, 6, 9, 12, 14, 14, 12, 9, 6, 3],
    maxC: [8, 9, 12, 15, 18, 21, 24, 23, 20, 16, 11, 9],
  }),
  Edinburgh: buildCityClimate('8b', 56, ['04-26', '10-26'], {
    minC: [1, 1, 2, 4, 6, 9, 11, 11, 9, 6, 3, 1],
    maxC: [7, 8, 10, 12, 15, 17, 19, 19, 17, 13, 10, 7],
  }),
  'San Francisco': buildCityClimate('10b', 38, [null, null], {
    minC: [8, 9, 9, 10, 11, 12, 12, 13, 13, 12, 10, 8],
    maxC: [14, 16, 17, 17, 18, 19, 19, 20, 21, 21, 18, 14],
  }),
  Sacramento: buildCityClimate('9b', 39, ['01-29', '12-06'], {
    minC: [4, 5, 7, 8, 11, 14, 15, 15, 14, 10, 6, 4],
    maxC: [13, 16, 19, 22, 27, 31, 34, 33, 31, 26, 18, 13],
  }),
  Phoenix: buildCityClimate('9b', 33, ['01-16', '12-22'], {
    minC: [6, 8, 11, 14, 19, 23, 27, 27, 24, 17, 10, 6],
    maxC: [20, 22, 26, 30, 34, 40, 41, 40, 38, 32, 25, 19],
  }),
  Miami: buildCityClimate('11a', 26, [null, null], {
    minC: [17, 18, 19, 21, 23, 25, 26, 26, 25, 24, 21, 18],
    maxC: [24, 25, 26, 28, 29, 31, 32, 32, 31, 29, 27, 25],
  }),
  Singapore: buildCityClimate('13b', 1, [null, null], {
    minC: [24, 25, 25, 25, 26, 26, 25, 25, 25, 25, 25, 24],
    maxC: [31, 32, 32, 32, 32, 32, 32, 32, 32, 32, 31, 31],
  }),
  Melbourne: buildCityClimate('10a', -38, [null, null], {
    minC: [15, 16, 14, 11, 9, 7, 7, 7, 9, 10, 12, 14],
    maxC: [26, 26, 24, 21, 17, 15, 14, 15, 17, 20, 22, 24],
  }),
  Canberra: buildCityClimate('9a', -35, ['10-10', '04-25'], {
    minC: [14, 14, 11, 7, 3, 1, 0, 1, 4, 7, 10, 12],
    maxC: [30, 28, 25, 21, 17, 13, 12, 14, 18, 21, 24, 27],
  }),
};
