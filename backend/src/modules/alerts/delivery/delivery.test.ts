import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { HOUR_MS } from '@plotling/core/dates/durations';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { setUpAlertTestApp } from '../../../../test/alertTestApp';
import { logCare } from '../../../../test/gardenFixtures';
import { TEST_ENVIRONMENT } from '../../../../test/temporaryDependencies';
import { enqueueJob } from '../../../jobs/job';
import { refreshForecasts } from '../../forecasts/refreshForecasts';

const testApp = setUpAlertTestApp();
const FROST_TONIGHT = { minimaC: [10, 1] };

async function createFrostedGardener(options) {
  const user = await testApp.createGardener(options);
  await testApp.setForecast(FROST_TONIGHT);
  await testApp.runAlerts();
  return user;
}

function failPushes() {
  return vi.spyOn(testApp.dependencies.pushSender, 'send').mockRejectedValue(new Error('The sender is down'));
}

describe('each alert is pushed once', () => {
  async function createUnalertedGardeners() {
    const users = await Promise.all(Array.from({ length: 5 }, () => testApp.createGardener()));
    await testApp.queryRows('select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs');
    await testApp.setForecast(FROST_TONIGHT);
    return users;
  }

  async function expectOneSentFrostAlert(user) {
    expect(await user.getHistory('frost')).toMatchObject([{ state: 'sent' }]);
    expect(await user.getStoredPushes('frost')).toHaveLength(1);
  }

  async function killWorkerMidRun() {
    const { DATABASE_URL, MEDIA_DIRECTORY } = testApp.dependencies.config;
    await enqueueJob(testApp.dependencies.database, 'runAlerts', {});
    const worker = fork(new URL('../../../../test/stallingWorker.ts', import.meta.url), {
      execArgv: ['--import', 'tsx'],
      env: {
        ...process.env,
        ...TEST_ENVIRONMENT,
        DATABASE_URL,
        MEDIA_DIRECTORY,
        NOW: testApp.now.toISOString(),
      },
    });
    onTestFinished(() => worker.kill('SIGKILL'));
    await once(worker, 'message');
    worker.kill('SIGKILL');
    await once(worker, 'exit');
  }

  it('acceptance check 7: growing basil and 1 °C tomorrow give one frost alert and one push', async () => {
    const user = await createFrostedGardener();

    expect(await user.getAlerts('frost')).toMatchObject([{ state: 'sent' }]);
    expect(await user.getStoredPushes('frost')).toEqual([
      {
        title: 'Frost on Tuesday night, 1 °C',
        body: 'Cover your basil. Tuesday night falls to 1 °C around 5 am.',
        deliverAt: null,
      },
    ]);
  });

  it('in 24 runs over one cold night', async () => {
    const user = await createFrostedGardener();

    for (let runIndex = 0; runIndex < 24; runIndex++) {
      testApp.advanceClock(HOUR_MS);
      await testApp.runAlerts();
    }

    await expectOneSentFrostAlert(user);
  });

  it('by two concurrent workers', async () => {
    const users = await createUnalertedGardeners();
    const send = vi.spyOn(testApp.dependencies.pushSender, 'send');

    await Promise.all([testApp.runAlerts(), testApp.runAlerts()]);

    expect(send.mock.calls.filter(([, title]) => title.startsWith('Frost'))).toHaveLength(users.length);
    for (const user of users) await expectOneSentFrostAlert(user);
  });

  it('after a worker process is killed mid-run', async () => {
    const users = await createUnalertedGardeners();
    await refreshForecasts(testApp.dependencies);
    await killWorkerMidRun();
    expect(await testApp.queryRows('select from push_messages')).toHaveLength(3);

    await enqueueJob(testApp.dependencies.database, 'runAlerts', {});
    await testApp.runQueuedJobs();

    for (const user of users) await expectOneSentFrostAlert(user);
  });
});

describe('a failed delivery', () => {
  it('leaves the alert pending and on Today', async () => {
    failPushes();

    const user = await createFrostedGardener();

    expect((await user.get('/today')).body.alerts).toContainEqual(
      expect.objectContaining({ type: 'frost', state: 'pending' }),
    );
  });

  it('is retried by the next run', async () => {
    const send = failPushes();
    const user = await createFrostedGardener();
    send.mockRestore();

    await testApp.runAlerts();

    expect(await user.getStoredPushes('frost')).toHaveLength(1);
  });

  it('is not retried after the alert has expired', async () => {
    const send = failPushes();
    await createFrostedGardener();
    send.mockClear();

    testApp.setClock('2027-05-12T12:00:00-05:00');
    await testApp.runAlerts();

    expect(send.mock.calls.filter(([, title]) => title.startsWith('Frost'))).toEqual([]);
  });
});

it("accepts a user's write while their push is being sent", async () => {
  const user = await testApp.createGardener({ cropIds: ['tomato'], plantedOn: '2027-04-20' });
  vi.spyOn(testApp.dependencies.pushSender, 'send').mockImplementationOnce(() =>
    logCare(user, { bedId: user.bed.id, type: 'feed' }),
  );

  await testApp.runAlerts();

  expect(await user.getHistory('fertiliser')).toMatchObject([{ state: 'resolved' }]);
});

it('shows a muted type on Today without a push', async () => {
  const user = await createFrostedGardener({ mutedAlertTypes: ['frost'] });

  expect(await user.getAlerts('frost')).toHaveLength(1);
  expect(await user.getMessages('frost')).toEqual([]);
});

it('gives each cold night its own push', async () => {
  const user = await testApp.createGardener();
  await testApp.setForecast({ minimaC: [10, 1, 0] });

  await testApp.runAlerts();

  expect(await user.getStoredPushes('frost')).toHaveLength(2);
});

it('shares one push among the alerts of one type', async () => {
  const user = await testApp.createGardener({ cropIds: ['tomato', 'pepper'], plantedOn: '2027-04-20' });

  await testApp.runAlerts();

  expect(await user.getStoredPushes('fertiliser')).toMatchObject([
    { title: 'Time to feed your peppers and tomatoes' },
  ]);
});

it('delivers a harvest window that starts at midnight in the morning', async () => {
  const user = await testApp.createGardener({ cropIds: ['radish'], plantedOn: '2027-05-01' });

  testApp.setClock('2027-05-21T00:00:00-05:00');
  await testApp.runAlerts();

  expect(await user.getStoredPushes('harvest')).toMatchObject([
    { deliverAt: new Date('2027-05-21T07:00:00-05:00') },
  ]);
});

it('reminds on the morning of 16 June after a feed on 1 June at 14:30', async () => {
  testApp.setClock('2027-06-01T15:00:00-05:00');
  const user = await testApp.createGardener({ cropIds: ['tomato'], plantedOn: '2027-05-25' });
  await logCare(user, { bedId: user.bed.id, type: 'feed', at: '2027-06-01T14:30:00-05:00' });

  for (const instant of ['2027-06-15T23:45:00-05:00', '2027-06-16T00:00:00-05:00']) {
    testApp.setClock(instant);
    await testApp.runAlerts();
  }

  expect(await user.getStoredPushes('fertiliser')).toMatchObject([
    { deliverAt: new Date('2027-06-16T07:00:00-05:00') },
  ]);
});

describe('GET /pushes', () => {
  it('lists a frost push and its afternoon reminder', async () => {
    const user = await createFrostedGardener();
    const target = { alertId: (await user.getAlerts('frost'))[0].id };

    expect(await user.getMessages('frost')).toMatchObject([
      { target, deliverAt: null },
      { target, deliverAt: '2027-05-11T20:00:00.000Z' },
    ]);
  });

  it('gives a second phone the same messages', async () => {
    const user = await createFrostedGardener();
    await user.getMessages('frost');

    expect(await user.getMessages('frost')).toHaveLength(2);
  });

  it('withdraws the messages of a resolved alert', async () => {
    const user = await createFrostedGardener();
    const [alert] = await user.getAlerts('frost');

    await user.patch(`/alerts/${alert.id}`, { state: 'resolved' });

    expect(await user.getMessages('frost')).toEqual([]);
  });

  it('withholds a message after it has expired', async () => {
    const user = await createFrostedGardener();

    testApp.setClock('2027-05-12T12:00:00-05:00');

    expect(await user.getMessages('frost')).toEqual([]);
  });

  it('lists a support reply for its user only', async () => {
    const [user, otherUser] = [await testApp.createUser(), await testApp.createUser()];
    const ticketId = randomUUID();

    await testApp.dependencies.pushSender.send(user.id, 'Support replied', 'Hello', { ticketId });

    expect((await user.get('/pushes')).body).toMatchObject([{ channel: 'support', target: { ticketId } }]);
    expect((await otherUser.get('/pushes')).body).toEqual([]);
  });
});
