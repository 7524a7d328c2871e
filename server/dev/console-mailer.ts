import type { Mailer } from '../src/adapters/mailer.ts';

export const consoleMailer: Mailer = {
  sendMail({ to, subject, text }) {
    console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`);
    return Promise.resolve();
  },
};
