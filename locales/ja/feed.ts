import type en from '@/locales/en/feed';
import type { Translation } from '@/types/translation';

export default {
  tabs: { foryou: 'おすすめ', following: 'フォロー中' },
  mute: 'ミュート',
  notifications: 'お知らせ',
  unreadNotifications: 'お知らせ、未読{{unreadCount}}件',
  refresh: '更新',
  episodes: '話一覧',
  episodeShort: '第{{number}}話',
  episodePosition: '{{number}} / {{episodeCount}}話',
  nextEpisode: '次は第{{number}}話',
  startEpisode: '第{{number}}話から見る',
  followSeries: 'シリーズをフォロー',
  openProfile: '{{name}}のプロフィール',
  subtitles: { title: '字幕', off: 'オフ' },
  player: {
    play: '再生',
    pause: '一時停止',
    next: '次の動画',
    previous: '前の動画',
    position: '再生位置',
    buffering: '動画を読み込み中',
    error: '再生できませんでした',
  },
  following: {
    emptyTitle: 'フォローして新着をチェック',
    emptyMessage: 'フォローしたクリエイター、プロダクション、シリーズの最新話がここに届きます。',
    search: 'クリエイターを探す',
    signedOutTitle: '最新話を見逃さない',
    signedOutMessage:
      'ログインしてクリエイターやシリーズをフォローすると、最新話がここに届きます。',
  },
  empty: { title: '新しいエピソードはありません' },
  end: {
    title: 'すべてチェックしました',
    message: '新しいエピソードが公開されると、ここに表示されます。',
  },
  seriesEnd: {
    title: '最新話まで見ました',
    message: 'フォローすると、次の話の公開をお知らせします。',
    followingMessage: '次の話が公開されたらお知らせします。',
    related: 'こちらもおすすめ',
  },
  offline: {
    message: '接続が戻ると再生できます。',
    unreachableTitle: 'サーバーに接続できません',
    unreachableMessage: '復旧すると自動で再生します。',
  },
  preview: {
    title: 'プレビュー',
    noVideoTitle: '動画はまだありません',
    noVideoMessage: '動画の準備ができるとプレビューできます。',
  },
} satisfies Translation<typeof en>;
