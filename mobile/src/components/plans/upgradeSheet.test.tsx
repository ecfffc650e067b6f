import { buildSnapshot, buildUser } from '@plotling/core/test/builders';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { api, renderScreen } from '../../../test/renderScreen';
import { useUpgradeSheet } from '../../hooks/useUpgradeSheet';
import { Button } from '../ui/Button';

function BlockedButton({ request }) {
  const showUpgradeSheet = useUpgradeSheet();
  return <Button label="Blocked action" onPress={() => showUpgradeSheet(request)} />;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** `backendTier` is the tier that the backend reports after a purchase or restore. */
async function openSheet({ gate = 'beds', outcome = 'success', backendTier = 'grower' } = {}) {
  const onUpgraded = jest.fn();
  const billing = {
    purchase: async () => outcome,
    getTier: async () => backendTier,
    restore: async () => backendTier,
  };
  api.onGet('/support-contact').reply(200, { email: 'help@example.com' });
  await renderScreen(<BlockedButton request={{ gate, onUpgraded }} />, {
    snapshot: buildSnapshot({ user: buildUser({ tier: 'free' }) }),
    services: { createBilling: () => billing },
  });
  await pressButton('Blocked action');
  return onUpgraded;
}

it('names the limit that blocked the action', async () => {
  await openSheet({ gate: 'plants' });

  expect(await screen.findByText(/Free includes 8 plants/)).toBeOnTheScreen();
});

it.each(['Continue with Grower', 'Restore purchases'])(
  'resumes the action after "%s"',
  async (buttonName) => {
    const onUpgraded = await openSheet();

    await pressButton(buttonName);

    await waitFor(() => expect(onUpgraded).toHaveBeenCalledTimes(1));
  },
);

it('keeps the action blocked when the restored tier is too low', async () => {
  const onUpgraded = await openSheet({ gate: 'export' });

  await pressButton('Restore purchases');
  await pressButton('Done');

  await waitFor(() => expect(screen.queryAllByText('Grower is back').length).toBe(0));
  expect(onUpgraded).not.toHaveBeenCalled();
});

it('shows a purchase as pending until the backend reports the tier', async () => {
  await openSheet({ backendTier: 'free' });

  await pressButton('Continue with Grower');

  expect(await screen.findByText('Waiting for the store')).toBeOnTheScreen();
});

it.each([
  ['cancelled', /Purchase cancelled/],
  ['failed', /couldn't complete that purchase/],
  ['unavailable', 'help@example.com'],
])('explains the outcome %s', async (outcome, expectedText) => {
  await openSheet({ outcome });

  await pressButton('Continue with Grower');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
