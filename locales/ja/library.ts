import type en from '@/locales/en/library';
import type { Translation } from '@/types/translation';

export default {
  signedOutTitle: '好きな作品をいつでも',
  signedOutMessage: 'ログインすると、お気に入りやいいねを保存して、続きから再生できます。',
  removeNamed: '{{name}}を削除',
  unfollow: '解除',
  unfollowNamed: '{{name}}のフォローを解除',
  openFeed: 'フィードを見る',
  openSearch: '作品を探す',
  favorites: {
    title: 'お気に入り',
    emptyTitle: 'お気に入りはまだありません',
    emptyMessage:
      'シリーズやクリエイター、プロダクションのブックマークをタップすると、ここに保存されます。',
  },
  liked: {
    title: 'いいね',
    emptyTitle: 'いいねはまだありません',
    emptyMessage: '気に入ったエピソードをダブルタップすると、ここに保存されます。',
  },
  history: {
    title: '履歴',
    heading: '最近見た作品',
    emptyTitle: '視聴履歴はありません',
    emptyMessage: '視聴したエピソードがここに表示されます。',
    clear: '履歴を消去',
    clearTitle: '視聴履歴を消去しますか？',
    clearMessage: '視聴済みマークと再生位置がすべて消去されます。いいねとお気に入りは残ります。',
    clearConfirm: '消去',
  },
  follows: {
    title: 'フォロー中',
    emptyTitle: 'まだフォローしていません',
    emptyMessage:
      'シリーズやクリエイター、プロダクションをフォローすると、新着エピソードのお知らせが届きます。',
    signedOutTitle: '好きな作品をフォロー',
    signedOutMessage: 'ログインすると、シリーズやクリエイター、プロダクションをフォローできます。',
  },
  watchTime: {
    title: '視聴時間',
    lastWeek: '過去7日間',
    summary: '今日 {{today}} · 1日平均 {{average}}',
    allTime: 'これまでの合計',
    watched: '視聴時間',
    finished: '見終えたエピソード',
    emptyTitle: '視聴時間はまだありません',
    emptyMessage: 'エピソードを見ると、1週間の視聴時間がここに表示されます。',
    signedOutTitle: '1週間の視聴をふり返る',
    signedOutMessage: 'ログインすると、毎日の視聴時間を確認できます。',
  },
} satisfies Translation<typeof en>;
