import { DEMO_ACCOUNTS } from '@plotling/dev-backend/seed/demoAccounts';
import { seedDemoAccounts } from '@plotling/dev-backend/seed/seedDemoAccounts';
import { openTab } from '../support/actions';
import { captureFullLength, captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const TAB_NAMES = ['Today', 'Garden', 'Coach', 'Calendar', 'Progress'];
const LONG_TAB_NAMES = ['Today', 'Progress'];

for (const { email, tier } of DEMO_ACCOUNTS) {
  test(`the ${tier} demo account`, async ({ page, backend, openApp }) => {
    await backend.setClock('2027-07-15T10:00:00-05:00');
    await seedDemoAccounts(backend.dependencies, 'America/Chicago');
    await openApp(await backend.getUser(email));

    for (const tabName of TAB_NAMES) {
      const screenName = `demo/${tier}-${tabName.toLowerCase()}`;
      await openTab(page, tabName);
      await expect(page.getByLabel('Loading', { exact: true })).toHaveCount(0);
      await captureScreen(page, screenName);
      if (LONG_TAB_NAMES.includes(tabName)) await captureFullLength(page, `${screenName}-full`);
    }
  });
}
