import { changeUser, type UserTransaction } from '../users/userTransaction';
import { clearXpEntry, findXpEntry, insertXpEntry, type XpEntry } from './xpRepository';

/** Returns false, and awards nothing, when the ledger already has a row for `entry.sourceKey`. */
export async function awardXp(transaction: UserTransaction, entry: XpEntry): Promise<boolean> {
  const isInserted = await insertXpEntry(transaction.database, transaction.user.id, entry);
  if (isInserted) await changeUser(transaction, { xp: transaction.user.xp + entry.amount });
  return isInserted;
}

/** Returns the entry as it was, or undefined when the user never earned XP for `sourceKey`. */
export async function revokeXp(
  transaction: UserTransaction,
  sourceKey: string,
): Promise<XpEntry | undefined> {
  const entry = await findXpEntry(transaction.database, transaction.user.id, sourceKey);
  if (entry && entry.amount > 0) {
    await clearXpEntry(transaction.database, transaction.user.id, sourceKey);
    await changeUser(transaction, { xp: transaction.user.xp - entry.amount });
  }
  return entry;
}
