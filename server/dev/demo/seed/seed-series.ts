import { and, eq } from 'drizzle-orm';
import type { Database } from '../../../src/db/client.ts';
import { getOnlyRow } from '../../../src/db/queries.ts';
import { series } from '../../../src/db/schema/index.ts';
import type { Dependencies } from '../../../src/dependencies.ts';
import { uploadImage } from '../../../src/modules/media/upload-image.ts';
import type { ProfileReference } from '../../../src/modules/profiles/schemas.ts';
import { createSeries } from '../../../src/modules/series/save-series.ts';
import { seriesInputSchema } from '../../../src/modules/series/schemas.ts';
import { demoProductions } from '../catalog/profiles.ts';
import type { DemoSeries } from '../catalog/types.ts';
import { rasterizeCover } from '../render/rasterize-scene.ts';
import { getCreatorId } from './seed-accounts.ts';
import { selectProduction } from './seed-profiles.ts';

export interface SeededSeries extends DemoSeries {
  id: string;
  uploaderId: string;
  owner: ProfileReference;
}

async function getOwner(
  db: Database,
  { uploader, production }: DemoSeries,
): Promise<ProfileReference> {
  if (!production) return { type: 'creator', id: await getCreatorId(db, uploader) };
  const { id } = await selectProduction(db, demoProductions[production]).then(getOnlyRow);
  return { type: 'production', id };
}

/** Finds the series, or creates it with its cover and credits. */
export async function seedSeries(
  dependencies: Dependencies,
  demoSeries: DemoSeries,
): Promise<SeededSeries> {
  const { db } = dependencies;
  const uploaderId = await getCreatorId(db, demoSeries.uploader);
  const owner = await getOwner(db, demoSeries);
  const [existingSeries] = await db
    .select({ id: series.id })
    .from(series)
    .where(and(eq(series.ownerId, owner.id), eq(series.title, demoSeries.title)));
  if (existingSeries) return { ...demoSeries, id: existingSeries.id, uploaderId, owner };

  const cover = await rasterizeCover(demoSeries.coverScene);
  const { imageKey: coverKey } = await uploadImage(dependencies, uploaderId, 'cover', cover);
  const credits = await Promise.all(
    demoSeries.credits.map(async ({ creator, ...credit }) => ({
      ...credit,
      creatorId: creator && (await getCreatorId(db, creator)),
    })),
  );
  const input = seriesInputSchema.parse({ ...demoSeries, owner, coverKey, credits });
  const { id } = await createSeries(dependencies, uploaderId, input);
  return { ...demoSeries, id, uploaderId, owner };
}
