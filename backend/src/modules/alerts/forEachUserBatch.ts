/** Sorts before every other UUID. */
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/**
 * Walks users in keyset batches. `processBatch` handles the next users after `previousId` and
 * returns them in order of id. An empty batch ends the walk.
 */
export async function forEachUserBatch(
  processBatch: (previousId: string) => Promise<{ id: string }[]>,
): Promise<void> {
  let previousId: string | undefined = NIL_UUID;
  while (previousId) previousId = (await processBatch(previousId)).at(-1)?.id;
}
