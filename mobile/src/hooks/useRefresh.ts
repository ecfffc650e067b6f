import { useQueryClient } from '@tanstack/react-query';
import { useAccount } from './useAccount';

/** Returns a function that sends the queued writes and then refetches what is on screen. */
export function useRefresh(): () => Promise<void> {
  const { writeQueue, photoQueue } = useAccount();
  const queryClient = useQueryClient();
  return async () => {
    void photoQueue.flushEntries();
    await writeQueue.flushEntries();
    await queryClient.invalidateQueries();
  };
}
