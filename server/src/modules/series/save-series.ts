import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { series } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/errors.ts';
import { createTitleValues } from '../../text.ts';
import { replaceImage } from '../media/image-references.ts';
import { findMembershipStatus } from '../productions/membership-rows.ts';
import { lockProduction } from '../productions/production-access.ts';
import type { ProfileReference } from '../profiles/schemas.ts';
import { lockUser } from '../users/lock-user.ts';
import { replaceCredits } from './credits.ts';
import { getSeries } from './get-series.ts';
import type { Series, SeriesInput } from './schemas.ts';
import { lockEditableSeries, type EditableSeries } from './series-access.ts';

async function assertCanChooseOwner(
  transaction: Transaction,
  userId: string,
  owner: ProfileReference,
): Promise<void> {
  if (owner.type === 'creator' && owner.id === userId) return;
  if (owner.type === 'production') {
    await lockProduction(transaction, owner.id);
    if ((await findMembershipStatus(transaction, owner.id, userId)) === 'active') return;
  }
  throw new HttpError(
    'forbidden',
    `owner must be the caller or one of their productions, got ${owner.type} ${owner.id}`,
  );
}

async function moveSeries(
  transaction: Transaction,
  userId: string,
  current: EditableSeries,
  owner: ProfileReference,
): Promise<void> {
  if (owner.type === current.ownerType && owner.id === current.ownerId) return;
  if (!current.isOwner) {
    throw new HttpError(
      'owner_required',
      `Moving series ${current.id} requires the owner of its production`,
    );
  }
  await assertCanChooseOwner(transaction, userId, owner);
  await transaction
    .update(series)
    .set({ ownerType: owner.type, ownerId: owner.id })
    .where(eq(series.id, current.id));
}

export async function createSeries(
  dependencies: Dependencies,
  userId: string,
  input: SeriesInput,
): Promise<Series> {
  const {
    title,
    synopsis,
    tags,
    coverKey,
    credits,
    owner = { type: 'creator', id: userId },
  } = input;
  const seriesId = await dependencies.db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await assertCanChooseOwner(transaction, userId, owner);
    const cover = await replaceImage(dependencies, transaction, {
      userId,
      currentImage: null,
      imageKey: coverKey,
    });
    const { id } = await transaction
      .insert(series)
      .values({
        ...createTitleValues(title, tags),
        synopsis,
        cover,
        ownerType: owner.type,
        ownerId: owner.id,
      })
      .returning()
      .then(getOnlyRow);
    if (credits) await replaceCredits(transaction, id, credits);
    return id;
  });
  return getSeries(dependencies, userId, seriesId);
}

export async function updateSeries(
  dependencies: Dependencies,
  userId: string,
  seriesId: string,
  changes: Partial<SeriesInput>,
): Promise<Series> {
  await dependencies.db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const current = await lockEditableSeries(transaction, userId, seriesId);
    if (changes.owner) await moveSeries(transaction, userId, current, changes.owner);
    if (changes.credits) await replaceCredits(transaction, seriesId, changes.credits);

    const { title, synopsis, tags, coverKey } = { ...current, ...changes };
    const cover = await replaceImage(dependencies, transaction, {
      userId,
      currentImage: current.cover,
      imageKey: coverKey,
    });
    await transaction
      .update(series)
      .set({ ...createTitleValues(title, tags), synopsis, cover })
      .where(eq(series.id, seriesId));
  });
  return getSeries(dependencies, userId, seriesId);
}
