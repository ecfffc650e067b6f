import { getPest } from '../catalogue/pests';
import type { AlertType } from '../contracts/alerts';
import { formatCropNames } from '../text/formatCropNames';
import { formatList } from '../text/formatList';
import type { UnitSystem } from '../units/units';
import { describeAlert, type AlertContent, type AlertText } from './alertText';

const MAXIMUM_TITLE_CROP_COUNT = 3;
export const TYPES_BY_URGENCY: AlertType[] = ['frost', 'drought', 'anomaly', 'harvest', 'fertiliser', 'pest'];

export type Group<Item> = [Item, ...Item[]];

/** Keeps the order of `items`. Hermes has no `Map.groupBy`. */
export function groupByKey<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Group<Item>> {
  const groups = new Map<Key, Group<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** One user's alerts with the same key share a push and a place on Today. Each cold night has its own key. */
export function getAlertGroupKey({ details }: AlertContent): string {
  return details.type === 'frost' ? `frost ${details.nightDate}` : details.type;
}

export function groupAlerts<Item extends AlertContent>(alerts: Item[]): Group<Item>[] {
  return [...groupByKey(alerts, getAlertGroupKey).values()];
}

/** Sorts the most urgent alert first. Frost alerts follow the order of their nights. */
export function compareUrgency(first: AlertContent, second: AlertContent): number {
  return (
    TYPES_BY_URGENCY.indexOf(first.details.type) - TYPES_BY_URGENCY.indexOf(second.details.type) ||
    getAlertGroupKey(first).localeCompare(getAlertGroupKey(second))
  );
}

export function describeAlertGroup(alerts: Group<AlertContent>, units: UnitSystem): AlertText {
  const [firstAlert] = alerts;
  if (alerts.length === 1) return describeAlert(firstAlert, units);

  const plants = alerts.flatMap((alert) => alert.plants);
  const crops = formatCropNames(plants, MAXIMUM_TITLE_CROP_COUNT);
  switch (firstAlert.details.type) {
    case 'harvest':
      return {
        title: `Time to harvest your ${crops}`,
        message: `${plants.length} plants are in their harvest window. Pick what looks ripe.`,
      };
    case 'fertiliser':
      return {
        title: `Time to feed your ${crops}`,
        message: `${plants.length} plants are due some fertiliser.`,
      };
    case 'anomaly':
      return {
        title: `Take a look at your ${crops}`,
        message: `${alerts.length} weekly photos show signs of trouble. Check the leaves and the soil.`,
      };
    case 'pest': {
      const pestNames = alerts.flatMap(({ details }) =>
        details.type === 'pest' ? getPest(details.pestId).pluralName : [],
      );
      return {
        title: `${alerts.length} pests are in season`,
        message: `Check your ${crops} for ${formatList(pestNames.sort((first, second) => first.localeCompare(second)))}.`,
      };
    }
    default:
      return describeAlert(firstAlert, units);
  }
}
