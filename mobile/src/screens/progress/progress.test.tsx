import { buildCropFigures, buildSeasonFigures, buildSnapshot, buildUser } from '@plotling/core/test/builders';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { api, renderScreen } from '../../../test/renderScreen';
import { CelebrationHost } from '../../components/progress/CelebrationHost';
import { StreakButton } from '../../components/progress/StreakButton';
import { ProgressScreen } from './ProgressScreen';
import { ShareProgressScreen } from './ShareProgressScreen';

const SHARE_PARAMS = { seasonId: 'season', seasonName: '2027' };

function mockProgressRoutes(figures = {}) {
  api.onGet('/badges').reply(200, []);
  api.onGet('/missions').reply(200, []);
  api.onGet(/figures$/).reply(200, buildSeasonFigures(figures));
}

it('derives the streak of a cached snapshot for the current date', async () => {
  const user = buildUser({
    streak: 5,
    freezes: 1,
    streakCheckpoint: { streak: 5, freezes: 1, lastActiveOn: '2027-05-09' },
  });

  await renderScreen(<StreakButton />, { snapshot: buildSnapshot({ user }) });

  expect(screen.getByRole('button', { name: '5-day streak, 0 Freezes' })).toBeOnTheScreen();
});

it('celebrates two pending badges once, in one banner', async () => {
  const celebrations = [
    { id: 'badge-first-bed', type: 'badge', badgeId: 'first-bed', name: 'Bed maker' },
    { id: 'badge-matchmaker', type: 'badge', badgeId: 'matchmaker', name: 'Matchmaker' },
  ];

  const { services, getQueuedWrites } = await renderScreen(<CelebrationHost />, {
    snapshot: buildSnapshot({ celebrations }),
  });

  expect(screen.getByText('Bed maker and Matchmaker')).toBeOnTheScreen();
  await waitFor(() =>
    expect(getQueuedWrites().map(({ celebrationId }) => celebrationId)).toEqual([
      'badge-first-bed',
      'badge-matchmaker',
    ]),
  );
  expect(services.playHaptic).toHaveBeenCalledTimes(1);
});

it('totals the number picked when no harvest was weighed', async () => {
  const harvestYield = { weightG: 0, itemCount: 12, harvestCount: 1 };
  mockProgressRoutes({
    crops: [buildCropFigures(harvestYield)],
    harvestMonths: [{ month: '2027-05', ...harvestYield }],
  });

  await renderScreen(<ProgressScreen />);

  expect(await screen.findAllByText('12 picked')).toHaveLength(2);
});

it('says that the coach is unavailable when the summary fails', async () => {
  mockProgressRoutes();
  api.onPost(/summary$/).reply(503, { code: 'ai_unavailable' });
  await renderScreen(<ProgressScreen />, {
    snapshot: buildSnapshot({ user: buildUser({ tier: 'cultivator' }) }),
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Write my summary' }));

  expect(await screen.findByText('Coach is unavailable')).toBeOnTheScreen();
});

it('leaves the email and the location off the share card', async () => {
  mockProgressRoutes();

  await renderScreen(<ShareProgressScreen />, { params: SHARE_PARAMS });

  expect(await screen.findByTestId('share-card')).not.toHaveTextContent(/@|Minneapolis|5a/);
});

it('explains a failure to share', async () => {
  mockProgressRoutes();
  const sharing = { shareViewImage: jest.fn().mockRejectedValue(new Error('capture failed')) };
  await renderScreen(<ShareProgressScreen />, { params: SHARE_PARAMS, services: { sharing } });

  fireEvent.press(await screen.findByRole('button', { name: 'Share this card' }));

  expect(await screen.findByText(/We couldn't share the card/)).toBeOnTheScreen();
});
