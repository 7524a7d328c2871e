import type en from '@/locales/en/sign-in';
import type { Translation } from '@/types/translation';

export default {
  emailTitle: 'Hitokomaにログイン',
  emailMessage: 'いいね、お気に入り、フォローが使えて、フィードがあなた好みになります。',
  emailLabel: 'メールアドレス',
  emailPlaceholder: 'you@example.com',
  emailHint: '6桁のコードをお送りします。初めての方はアカウントが作成されます。',
  emailInvalid: 'you@example.com の形式で入力してください。',
  sendCode: 'コードを送信',
  terms: '利用規約',
  privacy: 'プライバシー',
  codeTitle: 'メールをご確認ください',
  codeMessage: '{{email}} に送信したコードを入力してください。有効期限は10分です。',
  codeLabel: '6桁のコード',
  verify: '確認',
  resend: 'コードを再送信',
  resendCountdown: '{{seconds}}秒後に再送信できます',
  resent: '新しいコードを送信しました。',
  changeEmail: '別のアドレスを使う',
  nameTitle: 'お名前を教えてください',
  nameMessage: 'あとからマイページで変更できます。',
  nameLabel: '表示名',
} satisfies Translation<typeof en>;
