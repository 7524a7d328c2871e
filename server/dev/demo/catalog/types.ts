import type { NewReport } from '../../../src/modules/moderation/schemas.ts';
import type { CreditInput } from '../../../src/modules/series/schemas.ts';

export type CreatorKey = 'mio' | 'sora' | 'ren' | 'yui' | 'taro' | 'nao' | 'kei';
export type ProductionKey = 'paperCrane' | 'hanabi' | 'orbit';

export interface DemoProfile {
  name: string;
  bio: string;
  avatarScene: string;
}

export interface DemoCreator extends DemoProfile {
  email: string;
}

export interface DemoProduction extends DemoProfile {
  owner: CreatorKey;
  members: CreatorKey[];
  invitedCreators?: CreatorKey[];
  requestingCreators?: CreatorKey[];
}

export interface DemoEpisode {
  title: string;
  /** Days from the seed: negative is published, positive is scheduled, absent stays ready. */
  releaseDay?: number;
  /** Lines by language. They divide the episode's duration equally. */
  subtitles: Record<'en' | 'ja', string[]>;
  reports?: Omit<NewReport, 'episodeId'>[];
}

export interface DemoSeries {
  /** Episode N is the scene art/<key>-N.svg. */
  key: string;
  title: string;
  synopsis: string;
  tags: string[];
  /** Also the owner, unless `production` is set. */
  uploader: CreatorKey;
  production?: ProductionKey;
  credits: { role: CreditInput['role']; creator?: CreatorKey; freeName?: string }[];
  coverScene: string;
  /** A multiple of the 2 s cel cycle, so that the video loops seamlessly. */
  durationSec: number;
  /** The probability that a viewer who likes one of `tags` starts the series. */
  popularity: number;
  episodes: DemoEpisode[];
}
