import type en from '@/locales/en/productions';
import type { Translation } from '@/types/translation';

export default {
  title: 'プロダクション',
  create: 'プロダクションを作成',
  edit: 'プロダクションを編集',
  manage: 'プロダクションを管理',
  ownerOnly: 'オーナー専用',
  list: {
    emptyTitle: 'プロダクションはまだありません',
    emptyMessage: 'チームで作品を作りましょう。新しく作成するか、各ページから参加を申請できます。',
  },
  status: {
    owner: 'オーナー',
    member: 'メンバー',
    you: 'あなた',
    invitedYou: '招待が届いています',
    invited: '返答待ち',
    requestSent: '承認待ち',
    requested: '参加を希望しています',
    requestCount_other: '参加申請{{count}}件',
  },
  actions: {
    request: '参加を申請',
    withdraw: '申請を取り下げる',
    accept: '参加',
    decline: '辞退',
    leave: 'プロダクションを脱退',
    invite: 'クリエイターを招待',
    cancelInvite: '招待を取り消す',
    approve: '承認',
    reject: '却下',
    remove: 'メンバーから外す',
    transfer: 'オーナーにする',
    delete: 'プロダクションを削除',
  },
  shortActions: { cancelInvite: '取り消す', withdraw: '取り下げる' },
  results: {
    request: '参加を申請しました。',
    withdraw: '申請を取り下げました。',
    accept: 'メンバーになりました。',
    decline: '招待を辞退しました。',
    leave: 'プロダクションを脱退しました。',
    invite: '招待を送りました。',
    cancelInvite: '招待を取り消しました。',
    approve: '申請を承認しました。',
    reject: '申請を却下しました。',
    remove: 'メンバーから外しました。',
    transfer: 'オーナーを引き継ぎました。',
    delete: 'プロダクションを削除しました。',
  },
  manager: {
    viewPage: '公開ページを見る',
    requests: '参加申請',
    members: 'メンバー',
    invites: '招待',
    settings: '設定',
    editDescription: '名前、紹介文、アイコン',
    memberOptions: '{{name}}のメニュー',
    alreadyMember: '{{name}}はすでにメンバーです。',
    leaveAsOwner: '先にほかのメンバーをオーナーにしてください。',
    deleteWithSeries: '先にシリーズを削除または移動してください。',
    nonMemberTitle: 'メンバーではありません',
    nonMemberMessage: '参加の申請や招待への返答は、公開ページから行えます。',
  },
  confirm: {
    remove: {
      title: '{{name}}をメンバーから外しますか？',
      message:
        'このプロダクションのシリーズを編集・公開できなくなります。シリーズとクレジットは残ります。',
      label: '外す',
    },
    transfer: {
      title: '{{name}}をオーナーにしますか？',
      message:
        'あなたはメンバーとして残ります。プロダクションの編集、メンバーの管理、公開済み作品の削除は、新しいオーナーだけが行えます。',
      label: '引き継ぐ',
    },
    leave: {
      title: '{{name}}を脱退しますか？',
      message:
        '自分で作成したものを含め、このプロダクションのシリーズを編集・公開できなくなります。シリーズとクレジットは残ります。',
      label: '脱退',
    },
    delete: {
      title: '{{name}}を削除しますか？',
      message: 'ページ、メンバー登録、フォロワー、いいねが削除されます。元に戻すことはできません。',
      label: '削除',
    },
  },
} satisfies Translation<typeof en>;
