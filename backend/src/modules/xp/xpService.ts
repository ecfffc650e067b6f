import { changeUser, type UserTransaction } from '../users/userTransaction';
import { findXpEntry, insertXpEntry, updateXpEntry, type XpEntry } from './xpRepository';

/** Returns false, and awards nothing, when the ledger already has a row for `entry.sourceKey`. */
export async function awardXp(transaction: UserTransaction, entry: XpEntry): Promise<boolean> {
  const isInserted = await insertXpEntry(transaction.database, transaction.user.id, entry);
  if (isInserted) await changeUser(transaction, { xp: transaction.user.xp + entry.amount });
  return isInserted;
}

async function changeEntryAmount(
  transaction: UserTransaction,
  entry: XpEntry,
  amount: number,
): Promise<void> {
  if (entry.amount === amount) return;
  await updateXpEntry(transaction.database, transaction.user.id, { ...entry, amount });
  await changeUser(transaction, { xp: transaction.user.xp + amount - entry.amount });
}

/** Returns the entry as it was, or undefined when the user never earned XP for `sourceKey`. */
export async function revokeXp(
  transaction: UserTransaction,
  sourceKey: string,
): Promise<XpEntry | undefined> {
  const entry = await findXpEntry(transaction.database, transaction.user.id, sourceKey);
  if (entry) await changeEntryAmount(transaction, entry, 0);
  return entry;
}

/** Unlike `awardXp`, also restores a revoked row: a mission that an undo reopened can be finished again. */
export async function setXpAmount(transaction: UserTransaction, entry: XpEntry): Promise<void> {
  const storedEntry = await findXpEntry(transaction.database, transaction.user.id, entry.sourceKey);
  if (storedEntry) await changeEntryAmount(transaction, storedEntry, entry.amount);
  else await awardXp(transaction, entry);
}
