import { alerts } from './alerts';
import { calendar } from './calendar';
import { care } from './care';
import { coach } from './coach';
import { common } from './common';
import { crops } from './crops';
import { errors } from './errors';
import { garden } from './garden';
import { journey } from './journey';
import { onboarding } from './onboarding';
import { photos } from './photos';
import { planner } from './planner';
import { plans } from './plans';
import { progress } from './progress';
import { settings } from './settings';
import { signIn } from './signIn';
import { support } from './support';
import { sync } from './sync';
import { today } from './today';

/** One i18next namespace per area. */
export const en = {
  alerts,
  calendar,
  care,
  coach,
  common,
  crops,
  errors,
  garden,
  journey,
  onboarding,
  photos,
  planner,
  plans,
  progress,
  settings,
  signIn,
  support,
  sync,
  today,
};
