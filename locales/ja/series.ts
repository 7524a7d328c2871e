import type en from '@/locales/en/series';
import type { Translation } from '@/types/translation';

export default {
  watch: '第{{number}}話を見る',
  continue: '第{{number}}話から再開',
  follow: 'シリーズをフォロー',
  openInStudio: 'スタジオで開く',
  credits: 'クレジット',
  episodes: 'エピソード',
  related: 'こちらもおすすめ',
  noEpisodes: '公開中のエピソードはありません',
  noEpisodesMessage: 'エピソードを公開すると、このシリーズが視聴者に表示されます。',
  unlink: {
    action: 'リンクを解除',
    title: 'クレジットのリンクを解除しますか？',
    message:
      '「{{title}}」はあなたのプロフィールに表示されなくなります。名前はリンクなしでクレジットに残ります。',
    confirm: '解除',
    success: 'リンクを解除しました',
  },
} satisfies Translation<typeof en>;
