import { router as analytics } from './modules/analytics/routes.ts';
import { router as auth } from './modules/auth/routes.ts';
import { router as blocks } from './modules/blocks/routes.ts';
import { router as creators } from './modules/creators/routes.ts';
import { router as discovery } from './modules/discovery/routes.ts';
import { router as episodes } from './modules/episodes/routes.ts';
import { router as feed } from './modules/feed/routes.ts';
import { router as health } from './modules/health/routes.ts';
import { router as library } from './modules/library/routes.ts';
import { router as media } from './modules/media/routes.ts';
import { router as moderation } from './modules/moderation/routes.ts';
import { router as notifications } from './modules/notifications/routes.ts';
import { router as productions } from './modules/productions/routes.ts';
import { router as reactions } from './modules/reactions/routes.ts';
import { router as recommendations } from './modules/recommendations/routes.ts';
import { router as search } from './modules/search/routes.ts';
import { router as series } from './modules/series/routes.ts';
import { router as share } from './modules/share/routes.ts';
import { router as subtitles } from './modules/subtitles/routes.ts';
import { router as uploads } from './modules/uploads/routes.ts';
import { router as users } from './modules/users/routes.ts';
import { router as watchEvents } from './modules/watch-events/routes.ts';

export const routes = [
  analytics,
  auth,
  blocks,
  creators,
  discovery,
  episodes,
  feed,
  health,
  library,
  media,
  moderation,
  notifications,
  productions,
  reactions,
  recommendations,
  search,
  series,
  share,
  subtitles,
  uploads,
  users,
  watchEvents,
].flatMap((router) => router.routes);
