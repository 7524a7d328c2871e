import type en from '@/locales/en/notifications';
import type { Translation } from '@/types/translation';

export default {
  title: 'お知らせ',
  unread: '未読',
  unreadCount: '未読{{count, compact}}件',
  markAllRead: 'すべて既読にする',
  newEpisode: '第{{number}}話を公開',
  invite: 'プロダクションへの招待が届きました',
  emptyTitle: 'お知らせはまだありません',
  emptyMessage: 'フォロー中のシリーズやクリエイターの新着エピソードがここに届きます。',
  signedOutTitle: '最新話を見逃さない',
  signedOutMessage: 'ログインすると、フォロー中のシリーズやクリエイターの新着情報が届きます。',
} satisfies Translation<typeof en>;
