import type { Coordinates } from '@plotling/core/contracts/climate';
import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';

/** Returns at most `count` points, nearest first. */
type NeighbourSearch<Point> = (origin: Coordinates, count: number, maximumDistanceKm?: number) => Point[];

export function getDistanceKm(first: Coordinates, second: Coordinates): number {
  return distance(first.lon, first.lat, second.lon, second.lat);
}

export function createNeighbourSearch<Point extends Coordinates>(points: Point[]): NeighbourSearch<Point> {
  const index = new KDBush(points.length);
  for (const { lat, lon } of points) index.add(lon, lat);
  index.finish();
  return ({ lat, lon }, count, maximumDistanceKm) =>
    around(index, lon, lat, count, maximumDistanceKm).flatMap((pointIndex) => points[pointIndex] ?? []);
}
