import type { Dependencies } from '@plotling/backend/dependencies';
import { runAlerts } from '@plotling/backend/modules/alerts/alertJobs';
import { findUserByEmail, updateUser } from '@plotling/backend/modules/users/userRepository';
import { getZonedDate } from '@plotling/backend/time/timeZones';
import type { Snapshot } from '@plotling/core/contracts/snapshot';
import type { UserChanges } from '@plotling/core/contracts/users';
import { addLocalDays, getMonth, type LocalDate } from '@plotling/core/dates/localDate';
import { DEMO_ACCOUNTS, type DemoAccount } from './demoAccounts';
import { startDemoSession } from './demoSession';

const SACRAMENTO: UserChanges = { lat: 38.58, lon: -121.49, units: 'us' };
const MELBOURNE: UserChanges = { lat: -37.81, lon: 144.96, units: 'metric' };
const NORTHERN_GROWING_MONTHS = [6, 7, 8, 9, 10, 11];

/** The demo gardens lie in the hemisphere that is in season, so they are full on any date. */
function chooseLocation(today: LocalDate): UserChanges {
  return NORTHERN_GROWING_MONTHS.includes(getMonth(today)) ? SACRAMENTO : MELBOURNE;
}

async function seedAccount(
  { email, tier, ageDays, simulateHistory }: DemoAccount,
  dependencies: Dependencies,
  timeZone: string,
): Promise<void> {
  if (await findUserByEmail(dependencies.database, email)) return;
  const today = getZonedDate(dependencies.clock.getNow(), timeZone);
  const session = await startDemoSession(dependencies, addLocalDays(today, -ageDays), timeZone);
  await updateUser(dependencies.database, session.userId, { tier });
  await session.sendRequest('PATCH', '/me', { ...chooseLocation(today), timeZone });
  await simulateHistory(session);

  const { celebrations } = await session.sendRequest<Snapshot>('GET', '/today');
  for (const { id } of celebrations) await session.sendRequest('DELETE', `/celebrations/${id}`);
  await updateUser(dependencies.database, session.userId, { email });
}

/** Creates each missing demo account. `timeZone` is that of the browser or phone that will show them. */
export async function seedDemoAccounts(
  dependencies: Dependencies,
  timeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone,
): Promise<void> {
  await Promise.all(DEMO_ACCOUNTS.map((account) => seedAccount(account, dependencies, timeZone)));
  await runAlerts(dependencies);
}
