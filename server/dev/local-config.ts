import { randomBytes } from 'node:crypto';
import { parseConfig, type Config } from '../src/config.ts';

/** A configuration for a process that replaces the SMTP mailer. */
export function createLocalConfig(environment: NodeJS.ProcessEnv): Config {
  return parseConfig({
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'Hitokoma <no-reply@hitokoma.test>',
    SIGNING_SECRET: randomBytes(32).toString('hex'),
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
