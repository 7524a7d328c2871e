import type en from '@/locales/en/profile';
import type { Translation } from '@/types/translation';

export default {
  likes: 'いいね',
  followers: 'フォロワー',
  series: 'シリーズ',
  members: 'メンバー',
  creditedIn: '参加作品',
  edit: 'プロフィールを編集',
  noSeriesMessage: '{{name}}のシリーズが公開されると、ここに表示されます。',
  noCreditsMessage: 'このクリエイターが参加したシリーズがここに表示されます。',
  blockedTitle: '{{name}}をブロックしています',
  blockedMessage: 'ブロック中は、作品がフィードや検索、お知らせに表示されません。',
} satisfies Translation<typeof en>;
