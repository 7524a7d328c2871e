import type en from '@/locales/en/studio';
import type { Translation } from '@/types/translation';

export default {
  title: 'スタジオ',
  yourSeries: 'あなたのシリーズ',
  newSeries: '新しいシリーズ',
  manageSeries: 'シリーズの管理',
  editSeries: 'シリーズを編集',
  newEpisode: '新しいエピソード',
  noSeriesTitle: 'シリーズはまだありません',
  noSeriesMessage: 'シリーズを作って、第1話をアップロードしましょう。',
  noEpisodesTitle: 'エピソードはまだありません',
  noEpisodesMessage: '縦長の動画をアップロードして、第1話を作りましょう。',
  seriesStatus: { published: '公開中', draft: '下書き' },
  draftHint: 'エピソードの公開までは非表示です',
  editorsOnlyTitle: '編集者専用です',
  editorsOnlyMessage: 'このシリーズを管理できるのは、作者かプロダクションのメンバーだけです。',
  deletion: {
    label: 'シリーズを削除',
    title: '「{{title}}」を削除しますか？',
    message:
      'エピソード、動画、字幕、クレジット、いいねもすべて削除されます。この操作は取り消せません。',
    done: 'シリーズを削除しました。',
  },
  gate: {
    title: 'アニメを投稿しよう',
    signInMessage: 'ログインすると、シリーズの管理やエピソードの公開ができます。',
    registerMessage: 'クリエイターページを作ると、スタジオを使えます。',
  },
  creatorSearch: {
    placeholder: 'クリエイターを検索',
    prompt: 'クリエイター名を入力してください。',
    promptWithName: 'クリエイターを検索できます。未登録の人は、名前をそのまま入力してください。',
    noMatches: '該当するクリエイターはいません。',
    useName: '「{{name}}」を追加',
    useNameDescription: '名前のみ表示（リンクなし）',
  },
} satisfies Translation<typeof en>;
