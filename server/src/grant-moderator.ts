import { eq } from 'drizzle-orm';
import { connectDatabase } from './db/client.ts';
import { users } from './db/schema/index.ts';
import { createLogger } from './logger.ts';
import { codeRequestSchema } from './modules/auth/schemas.ts';

function exitWithError(message: string): never {
  process.stderr.write(`${message}\n`);
  process.exit(1);
}

const { DATABASE_URL } = process.env;
const email = codeRequestSchema.shape.email.safeParse(process.argv[2]).data;
if (!DATABASE_URL || !email) {
  exitWithError('Usage: DATABASE_URL=<url> npm run grant-moderator -- <email>');
}

const db = connectDatabase(DATABASE_URL, createLogger('error'));
const { rowCount } = await db
  .update(users)
  .set({ isModerator: true })
  .where(eq(users.email, email));
await db.$client.end();

if (rowCount === 0) exitWithError(`No user has the address ${email}. They must sign in first.`);
process.stdout.write(`Granted the moderator role to ${email}\n`);
