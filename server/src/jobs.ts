import { jobs as auth } from './modules/auth/jobs.ts';
import { jobs as episodes } from './modules/episodes/jobs.ts';
import { jobs as feed } from './modules/feed/jobs.ts';
import { jobs as media } from './modules/media/jobs.ts';
import { jobs as notifications } from './modules/notifications/jobs.ts';
import { jobs as reactions } from './modules/reactions/jobs.ts';
import { jobs as recommendations } from './modules/recommendations/jobs.ts';
import { jobs as uploads } from './modules/uploads/jobs.ts';

export const jobs = [
  auth,
  episodes,
  feed,
  media,
  notifications,
  reactions,
  recommendations,
  uploads,
].flat();
