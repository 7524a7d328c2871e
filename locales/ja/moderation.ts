import type en from '@/locales/en/moderation';
import type { Translation } from '@/types/translation';

export default {
  reasons: {
    sexual: '性的な内容',
    violence: '過度な暴力表現',
    hate: '差別・嫌がらせ',
    copyright: '著作権の侵害',
    not_anime: 'アニメではない',
    spam: 'スパム・詐欺',
    other: 'その他',
  },
  report: {
    title: 'エピソードを報告',
    description: '理由を選んでください。報告者がクリエイターに知られることはありません。',
    changeReason: '変更',
    noteLabel: '補足（任意）',
    notePlaceholder: '確認してほしい点を入力してください',
    send: '報告を送信',
    sentTitle: 'ご報告ありがとうございます',
    sentMessage:
      'モデレーターが確認します。3人から報告があると、確認が終わるまで非表示になります。',
  },
  block: {
    block: 'ブロック',
    blockNamed: '{{name}}をブロック',
    unblock: 'ブロック解除',
    unblockNamed: '{{name}}のブロックを解除',
    confirmTitle: '{{name}}をブロックしますか？',
    confirmMessage:
      'フォローが解除され、フィード、検索、通知、招待に表示されなくなります。相手には通知されません。マイページから解除できます。',
    blocked: '{{name}}をブロックしました。',
    unblocked: '{{name}}のブロックを解除しました。',
  },
  blockedList: {
    title: 'ブロックリスト',
    emptyTitle: '誰もブロックしていません',
    emptyMessage: 'ブロックしたクリエイターやプロダクションは、ここで解除できます。',
    signInTitle: '表示する相手を選べます',
    signInMessage: 'ログインすると、ブロック中のクリエイターやプロダクションを確認できます。',
  },
  queue: {
    title: '審査待ち',
    description: '報告されたエピソード（古い順）',
    emptyTitle: '審査待ちはありません',
    emptyMessage: 'エピソードが報告されると、ここに表示されます。',
    checkAgain: '再確認',
    restrictedTitle: 'モデレーター専用',
    restrictedMessage: '報告の審査には、モデレーターのアカウントが必要です。',
    hidden: '非表示中',
    playHint: 'エピソードを再生します',
    reportCount_other: '報告{{count}}件',
    restore: '復元',
    keep: '問題なし',
    remove: '公開停止',
    removeTitle: '「{{title}}」を公開停止にしますか？',
    removeMessage:
      'このエピソードは視聴できなくなり、制作者には公開停止と表示されます。元に戻すことはできません。',
    removeConfirm: '公開を停止する',
    results: { restore: '問題なしとして審査を終えました。', remove: '公開停止にしました。' },
  },
} satisfies Translation<typeof en>;
