import type en from '@/locales/en/studio';
import type { Translation } from '@/types/translation';

export default {
  title: 'スタジオ',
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
