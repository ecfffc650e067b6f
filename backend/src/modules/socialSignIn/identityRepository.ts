import type { SocialProviderId } from '@plotling/core/contracts/socialSignIn';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { socialIdentities } from '../../database/schema';

export async function findIdentityOwnerId(
  database: Database,
  providerId: SocialProviderId,
  subject: string,
): Promise<string | undefined> {
  const [identity] = await database
    .select()
    .from(socialIdentities)
    .where(and(eq(socialIdentities.providerId, providerId), eq(socialIdentities.subject, subject)));
  return identity?.userId;
}

export async function insertIdentity(
  database: Database,
  identity: typeof socialIdentities.$inferInsert,
): Promise<void> {
  await database.insert(socialIdentities).values(identity).onConflictDoNothing();
}
