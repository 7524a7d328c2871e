import type { Mail } from '../../adapters/mailer.ts';
import type { MailLanguage } from './schemas.ts';

export function composeSignInMail(
  language: MailLanguage,
  code: string,
  lifetimeMinutes: number,
): Omit<Mail, 'to'> {
  switch (language) {
    case 'en':
      return {
        subject: `${code} is your Hitokoma code`,
        text: `Your Hitokoma sign-in code is ${code}.\n\nIt expires in ${lifetimeMinutes} minutes. If you didn't ask for it, you can ignore this e-mail.`,
      };
    case 'ja':
      return {
        subject: `Hitokomaの確認コード：${code}`,
        text: `Hitokomaの確認コードは ${code} です。\n\n有効期限は${lifetimeMinutes}分です。お心当たりがない場合は、このメールを破棄してください。`,
      };
  }
}
