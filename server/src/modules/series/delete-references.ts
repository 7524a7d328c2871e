import { inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { blocks, favorites, follows, likes, notifications } from '../../db/schema/index.ts';

/**
 * Deletes the rows that point at deleted episodes, series or profiles. Their ids are polymorphic,
 * so no foreign key cascades to them.
 */
export async function deleteReferences(
  transaction: Transaction,
  targetIds: string[],
): Promise<void> {
  for (const table of [likes, favorites, follows, blocks]) {
    await transaction.delete(table).where(inArray(table.targetId, targetIds));
  }
  await transaction.delete(notifications).where(inArray(notifications.refId, targetIds));
}
