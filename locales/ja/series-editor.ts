import type en from '@/locales/en/series-editor';
import type { Translation } from '@/types/translation';

export default {
  title: 'タイトル',
  synopsis: 'あらすじ',
  synopsisPlaceholder: 'どんな物語ですか？',
  create: 'シリーズを作成',
  tags: {
    label: 'タグ',
    placeholder: 'ジャンルや雰囲気を入力',
    add: 'タグ「{{tag}}」を追加',
    remove: 'タグ「{{tag}}」を削除',
    tooMany: 'タグは{{max}}個までです。',
    tooLong: 'タグは1つ{{max}}文字までです。複数のタグは「、」で区切ってください。',
  },
  owner: {
    label: '名義',
    creator: '自分だけが編集できます',
    production: 'メンバー全員が編集できます',
    lockedHint: '名義を変更できるのは、プロダクションのオーナーだけです。',
  },
  credits: {
    add: 'クレジットを追加',
    hint: 'クレジットに載せても、編集権限は付きません。',
    rolePrompt: '担当を選んでください',
    remove: '{{name}}（{{role}}）を削除',
  },
} satisfies Translation<typeof en>;
