import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { z } from 'zod';

const LOG_POLLING_INTERVAL_MS = 20;

const listeningEntrySchema = z.object({
  address: z.object({ address: z.string(), port: z.int() }),
});

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs an entry point in its own Node process, which logs to a temporary file. */
export async function startServerProcess(nodeArguments: string[], environment: NodeJS.ProcessEnv) {
  const directory = await mkdtemp(path.join(tmpdir(), 'hitokoma-process-'));
  const logPath = path.join(directory, 'output.log');
  const logFile = await open(logPath, 'a');
  const child = spawn(process.execPath, nodeArguments, {
    env: { PATH: process.env.PATH, NODE_ENV: 'production', ...environment },
    stdio: ['ignore', logFile.fd, logFile.fd],
  });
  const exit = once(child, 'exit');
  await logFile.close();

  async function waitForLogLine(message: string): Promise<string> {
    for (;;) {
      const hasExited = child.exitCode !== null || child.signalCode !== null;
      const log = await readFile(logPath, 'utf8');
      const line = log.split('\n').find((text) => text.endsWith(`"msg":"${message}"}`));
      if (line) return line;
      if (hasExited) throw new Error(`The process exited before it logged "${message}":\n${log}`);
      await delay(LOG_POLLING_INTERVAL_MS);
    }
  }

  return {
    pid: child.pid,
    waitForLogLine,
    /** The origin of the server whose address is logged with `message`. */
    async waitForUrl(message: string): Promise<string> {
      const { address } = listeningEntrySchema.parse(JSON.parse(await waitForLogLine(message)));
      return `http://${address.address}:${address.port}`;
    },
    /** Returns the exit code, or null if the signal terminated the process. */
    async stop(signal: NodeJS.Signals): Promise<number | null> {
      child.kill(signal);
      await exit;
      await rm(directory, { recursive: true, force: true });
      return child.exitCode;
    },
  };
}
