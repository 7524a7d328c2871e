import { z } from 'zod';
import { userSchema } from '../users/schemas.ts';

const MAX_EMAIL_LENGTH = 254;

const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .check(z.email({ pattern: z.regexes.html5Email }));

const codeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(/^\d{6}$/, 'must have 6 digits');

const mailLanguageSchema = z.enum(['en', 'ja']);
export type MailLanguage = z.infer<typeof mailLanguageSchema>;

export const codeRequestSchema = z.object({
  email: emailSchema,
  language: mailLanguageSchema.default('en'),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const verificationSchema = z.object({ email: emailSchema, code: codeSchema });
export type Verification = z.infer<typeof verificationSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
