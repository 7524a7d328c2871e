import type en from '@/locales/en/account';
import type { Translation } from '@/types/translation';

export default {
  signedOut: {
    title: 'Hitokomaをもっと楽しもう',
    message: 'ログインすると、フォローやお気に入り、アニメの投稿ができます。',
  },
  viewCreatorPage: 'クリエイターページを見る',
  unnamed: '名前を設定',
  create: {
    title: '制作',
    becomeCreatorDescription: 'ショートアニメを投稿しよう',
    studioDescription: 'シリーズとエピソードの管理',
    seriesCount_other: 'シリーズ{{count}}件',
    uploadCount_other: '{{count}}件アップロード中',
    productionsDescription: 'チームで作品を作る',
  },
  activity: {
    title: 'アクティビティ',
    notifications: 'お知らせ',
    notificationsDescription: '新着エピソードと招待',
    following: 'フォロー中',
    followingDescription: 'シリーズや制作者',
    watchTime: '視聴時間',
    watchTimeDescription: '過去7日間の記録',
    weeklyWatchTime: '過去7日間で{{duration}}',
  },
  appearance: {
    title: 'テーマ',
    system: '自動',
    dark: 'ダーク',
    light: 'ライト',
    black: 'ブラック',
  },
  language: { title: '言語', system: '自動', en: 'English', ja: '日本語' },
  playback: {
    title: '再生',
    subtitles: '字幕',
    subtitlesDescription: '字幕がある作品で表示',
    dataSaver: 'データセーバー',
    dataSaverDescription: 'Wi-Fiでも通信量を節約',
  },
  settings: { title: 'アカウント', moderation: 'モデレーション' },
  displayName: {
    label: '名前',
    title: '表示名',
    hint: 'あなただけに表示されます。クリエイター名とは別の名前です。',
  },
  signOut: {
    label: 'ログアウト',
    title: 'ログアウトしますか？',
    message: 'この端末に保存されたフィードと履歴が消去されます。アカウントのデータは残ります。',
    uploadWarning_other: '進行中のアップロード{{count}}件は中止されます。',
    done: 'ログアウトしました。',
  },
  deletion: {
    label: 'アカウントを削除',
    title: 'アカウントを削除しますか？',
    message:
      'メールアドレス、プロフィール、履歴、クレジットに加え、あなた名義のシリーズがエピソードや動画ごと削除されます。\n\nいいね、お気に入り、フォローは集計から差し引かれ、すべての端末でログアウトされます。\n\nオーナーを務めるプロダクションは、在籍期間が最も長いメンバーに引き継がれます。ほかにメンバーがいない場合は、シリーズごと削除されます。\n\n元に戻すことはできません。',
    confirm: '完全に削除',
    done: 'アカウントを削除しました。',
  },
  registration: {
    title: 'クリエイター登録',
    signInTitle: 'アニメを投稿しよう',
    signInMessage: 'ログインしてから、クリエイターページを作成してください。',
    readTerms: '規約を読む',
    acceptTerms: '投稿規約に同意します',
    termsRequired: '続けるには投稿規約への同意が必要です。',
    submit: '登録する',
  },
  profileForm: {
    editTitle: 'クリエイター情報を編集',
    bioLabel: '紹介文',
    createProduction: '作成する',
    creator: {
      nameLabel: 'クリエイター名',
      nameHint: '作品に表示されます。ほかのクリエイターと同じ名前は使えません。',
      bioPlaceholder: 'どんな作品を作っていますか？',
    },
    production: {
      nameLabel: 'プロダクション名',
      nameHint: '作品に表示されます。ほかのプロダクションと同じ名前は使えません。',
      bioPlaceholder: 'どんなチームで、何を作っていますか？',
    },
  },
  image: {
    uploading: 'アップロード中…',
    stillUploading: '画像のアップロードが終わるまでお待ちください。',
    avatar: {
      label: 'アイコン',
      choose: 'アイコンを選ぶ',
      change: 'アイコンを変更',
      remove: 'アイコンを削除',
      hint: '正方形の画像がおすすめです。',
    },
    cover: {
      label: 'カバー',
      choose: 'カバーを選ぶ',
      change: 'カバーを変更',
      remove: 'カバーを削除',
      hint: '縦長の画像がおすすめです。',
    },
  },
  photoAccess: {
    title: '写真へのアクセスがオフです',
    message:
      '動画、カバー、アイコンを選ぶには、写真ライブラリへのアクセスが必要です。アップロードされるのは、選んだものだけです。',
    openSettings: '設定を開く',
    pickFailed: 'ファイルを開けませんでした。もう一度試すか、別のファイルを選んでください。',
  },
} satisfies Translation<typeof en>;
