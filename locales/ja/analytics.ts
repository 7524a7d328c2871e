import type en from '@/locales/en/analytics';
import type { Translation } from '@/types/translation';

export default {
  title: '分析',
  period: '過去28日間',
  releaseDay: '公開日',
  chart: '過去28日間の日別再生数。1日の最多は{{peak}}回です。',
  views: '再生数',
  completion: '視聴完了率',
  followers: 'フォロワー',
  byEpisode: 'エピソード別',
  finished: '完了率',
  likes: 'いいね',
  continued: '次話へ',
  emptyTitle: 'まだデータがありません',
  emptyMessage: 'エピソードを公開すると、視聴状況が表示されます。',
} satisfies Translation<typeof en>;
