import { execSync, fork, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { chromium, type Browser } from '@playwright/test';
import { findChromium } from './find-chromium';

const PORT = '4010';
const PREVIEW_PORT = '8083';
const API_URL = `http://127.0.0.1:${PORT}`;

export interface Demo {
  browser: Browser;
  previewUrl: string;
  /** Reads the server's output up to the next match of `pattern`, and returns the matched text. */
  readServerOutput: (pattern: RegExp) => Promise<string>;
}

/** Runs `task` against an exported preview and a dev server of its own, on DATABASE_URL's catalog. */
export async function runWithDemo(task: (demo: Demo) => Promise<void>): Promise<void> {
  const env = {
    ...process.env,
    PORT,
    PREVIEW_PORT,
    PUBLIC_URL: API_URL,
    EXPO_PUBLIC_API_URL: API_URL,
    EXPO_OFFLINE: '1',
  };
  execSync('npm run export:preview', { env, stdio: ['ignore', 'ignore', 'inherit'] });
  const browser = await chromium.launch({ executablePath: findChromium() });
  const previewServer = fork('dev/serve-preview.ts', { env });
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const outputLines = createInterface(server.stdout)[Symbol.asyncIterator]();

  async function readServerOutput(pattern: RegExp): Promise<string> {
    const { value: line, done } = await outputLines.next();
    if (done) throw new Error(`The server exited before it printed ${pattern}`);
    return pattern.exec(line)?.[0] ?? readServerOutput(pattern);
  }

  try {
    await readServerOutput(/demo catalog is complete/);
    await task({ browser, previewUrl: `http://127.0.0.1:${PREVIEW_PORT}`, readServerOutput });
  } finally {
    await browser.close();
    previewServer.kill();
    server.kill();
  }
}
