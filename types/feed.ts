import type { FeedItem } from './api';

export type FeedTab = 'foryou' | 'following';

/** `preview` plays one episode, with no reactions and no watch event. */
export type FeedMode = 'home' | 'series' | 'preview';

export type FeedSheetName = 'episodes' | 'more' | 'subtitles' | 'report';

export interface FeedEntry extends FeedItem {
  /** Such an entry lacks the reactions of an account that signs in later. */
  wasLoadedSignedOut?: boolean;
}
