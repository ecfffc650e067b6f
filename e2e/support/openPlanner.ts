import { createBed } from '@plotling/backend/test/gardenFixtures';
import { getButton, openTab } from './actions';
import { acknowledgeCelebrations } from './gardenScenarios';
import { getCell } from './plannerActions';

/** From any tab. Without `bedName`, it opens the planner of a user who has no bed. */
export async function navigateToPlanner(page, bedName) {
  await openTab(page, 'Garden');
  if (bedName) {
    await page.getByRole('button', { name: new RegExp(`^${bedName}`) }).tap();
    await getButton(page, 'Edit layout').tap();
  } else {
    await getButton(page, 'Design a bed').tap();
  }
  await getCell(page, 0, 0).waitFor();
}

/** Signs a new user in and opens the planner. With `bed`, which holds arguments of `createBed`, it edits that bed. */
export async function openPlanner({ page, backend, openApp }, { bed: bedFields, ...userFields } = {}) {
  const user = await backend.createUser(userFields);
  const bed = bedFields && (await createBed(user, bedFields));
  await acknowledgeCelebrations(user);
  await openApp(user);
  await navigateToPlanner(page, bed?.name);
  return { user, bed };
}
