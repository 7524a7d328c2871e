import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { cachePreparedQuery } from '../../db/queries.ts';
import { creatorProfiles, credits } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError, HttpError } from '../../http/errors.ts';
import { loadProfileSummaries } from '../profiles/load-profile-summaries.ts';
import type { Credit, CreditInput } from './schemas.ts';

const getCreditsQuery = cachePreparedQuery((db) =>
  db
    .select()
    .from(credits)
    .where(eq(credits.seriesId, sql.placeholder('seriesId')))
    .orderBy(credits.sortIndex)
    .prepare('load_credits'),
);

export async function loadCredits(
  dependencies: Dependencies,
  viewerId: string | null,
  seriesId: string,
): Promise<Credit[]> {
  const rows = await getCreditsQuery(dependencies.db).execute({ seriesId });
  const creatorIds = rows.flatMap(({ creatorId }) => creatorId ?? []);
  const creators = await loadProfileSummaries(dependencies, viewerId, creatorIds);
  return rows.map((row) => ({
    ...row,
    creator: creators.find(({ id }) => id === row.creatorId) ?? null,
  }));
}

async function assertCreatorsExist(transaction: Transaction, creatorIds: string[]): Promise<void> {
  const creators = await transaction
    .select({ id: creatorProfiles.userId })
    .from(creatorProfiles)
    .where(inArray(creatorProfiles.userId, creatorIds))
    .for('key share');
  const unknownId = creatorIds.find((creatorId) => !creators.some(({ id }) => id === creatorId));
  if (!unknownId) return;
  const message = `creatorId must be the id of a creator, got ${unknownId}`;
  throw new HttpError('validation_failed', message, { fieldErrors: { credits: [message] } });
}

/** Keeps the order of `inputs`, and stores a repeated credit once. */
export async function replaceCredits(
  transaction: Transaction,
  seriesId: string,
  inputs: CreditInput[],
): Promise<void> {
  await assertCreatorsExist(
    transaction,
    inputs.flatMap(({ creatorId }) => creatorId ?? []),
  );
  await transaction.delete(credits).where(eq(credits.seriesId, seriesId));
  if (inputs.length === 0) return;

  const uniqueInputs = new Map(
    inputs.map((input) => [`${input.role}:${input.creatorId ?? input.freeName}`, input]),
  );
  const rows = [...uniqueInputs.values()].map((input, sortIndex) => ({
    ...input,
    seriesId,
    sortIndex,
  }));
  await transaction.insert(credits).values(rows);
}

/** Turns the creator's credits in the series into free text with their current name. */
export async function unlinkCredits(
  { db }: Dependencies,
  creatorId: string,
  seriesId: string,
): Promise<void> {
  const { rowCount } = await db
    .update(credits)
    .set({ creatorId: null, freeName: creatorProfiles.name })
    .from(creatorProfiles)
    .where(
      and(
        eq(credits.seriesId, seriesId),
        eq(credits.creatorId, creatorId),
        eq(creatorProfiles.userId, creatorId),
      ),
    );
  if (rowCount === 0) throw createNotFoundError("The caller's credit in series", seriesId);
}
