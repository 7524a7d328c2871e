import { sql } from 'drizzle-orm';
import type { Dependencies } from '../../../src/dependencies.ts';
import { expireRecentLikesJob } from '../../../src/modules/reactions/jobs.ts';
import { trainRerankerJob } from '../../../src/modules/recommendations/jobs.ts';
import { catalog } from '../catalog/index.ts';
import { seedAccounts } from './seed-accounts.ts';
import { markOlderNotificationsRead } from './seed-activity.ts';
import { seedEpisode } from './seed-episode.ts';
import { seedProfiles } from './seed-profiles.ts';
import { seedSeries } from './seed-series.ts';

/** An empty schema that marks a complete seed. Unlike a file, it is dropped and copied with the database. */
const MARKER_SCHEMA_NAME = 'demo_seed_complete';
const WORKER_COUNT = 3;

/** Seeds episode 1 of every series, then episode 2, and so on, so the feed is varied from the start. */
async function seedCatalog(dependencies: Dependencies): Promise<void> {
  const totalCount = catalog.flatMap(({ episodes }) => episodes).length;
  let seededCount = 0;

  for (let episodeIndex = 0; seededCount < totalCount; episodeIndex++) {
    // The workers share this iterator, so each series goes to one of them.
    const seriesQueue = catalog.values();
    const runWorker = async () => {
      for (const series of seriesQueue) {
        const episode = series.episodes[episodeIndex];
        if (!episode) continue;
        await seedEpisode(dependencies, await seedSeries(dependencies, series), episode);
        seededCount++;
        console.log(
          `Demo catalog ${seededCount}/${totalCount}: ${series.title}, episode ${episodeIndex + 1}`,
        );
      }
    };
    await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  }
}

/**
 * Runs once per database, and needs running job workers. Every step skips what exists and deletes
 * nothing, so the next call completes an interrupted seed.
 */
export async function seedDemo(dependencies: Dependencies): Promise<void> {
  const { db } = dependencies;
  const { rowCount } = await db.execute(
    sql`select from pg_namespace where nspname = ${MARKER_SCHEMA_NAME}`,
  );
  if (rowCount === 1) return;

  console.log('Rendering the demo catalog. Episodes appear in the feed as they finish.');
  await seedAccounts(db);
  await seedProfiles(dependencies);
  await seedCatalog(dependencies);
  await markOlderNotificationsRead(dependencies);
  await expireRecentLikesJob.run(dependencies, {});
  await trainRerankerJob.run(dependencies, {});
  await db.execute(sql`create schema ${sql.identifier(MARKER_SCHEMA_NAME)}`);
}
