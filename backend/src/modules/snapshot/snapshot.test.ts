import { MAXIMUM_SNAPSHOT_ALERT_COUNT } from '@plotling/core/contracts/snapshot';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpAlertTestApp } from '../../../test/alertTestApp';
import { insertLargeGarden } from '../../../test/largeGarden';
import { getSnapshot } from '../../../test/progressFixtures';

const testApp = setUpAlertTestApp();

describe('with more open alerts than the snapshot holds', () => {
  let user;

  beforeEach(async () => {
    user = await testApp.createUser({ tier: 'cultivator' });
    await insertLargeGarden(testApp.dependencies.database.$client, user.id, { bedCount: 6, logsPerBed: 0 });
    await testApp.runAlerts();
  });

  it('limits the alerts of the snapshot', async () => {
    expect((await getSnapshot(user)).alerts).toHaveLength(MAXIMUM_SNAPSHOT_ALERT_COUNT);
  });

  it('lists a newer frost alert first', async () => {
    testApp.advanceClock(60_000);
    await testApp.setForecast({ minimaC: [10, 1] });

    await testApp.runAlerts();

    expect((await getSnapshot(user)).alerts[0].type).toBe('frost');
  });

  it('lists every alert at GET /alerts', async () => {
    const storedAlerts = await testApp.queryRows('select id from alerts');

    expect((await user.get('/alerts')).body).toHaveLength(storedAlerts.length);
  });
});
