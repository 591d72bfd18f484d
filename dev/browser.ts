import {chromium, type Browser, type Page} from '@playwright/test';
import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {build, preview} from 'vite';

const VITE_CONFIG = {
  configFile: 'dev/vite.config.mts',
  logLevel: 'error',
} as const;

export function findChromium(): string {
  try {
    return (
      process.env.CHROMIUM_PATH ??
      execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim()
    );
  } catch {
    throw new Error(
      'chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
}

export interface Preview {
  browser: Browser;
  baseUrl: string;
}

/** Serves a production build of the preview for the duration of `run`. */
export async function withProductionPreview<Result>(
  run: (target: Preview) => Promise<Result>,
): Promise<Result> {
  const outDir = mkdtempSync(join(tmpdir(), 'pingtone-preview-'));
  await build({...VITE_CONFIG, build: {outDir}});
  const server = await preview({...VITE_CONFIG, build: {outDir}});
  const browser = await chromium.launch({executablePath: findChromium()});
  try {
    return await run({browser, baseUrl: server.resolvedUrls?.local[0] ?? ''});
  } finally {
    await browser.close();
    await server.close();
    rmSync(outDir, {recursive: true});
  }
}

/** Passes virtual time in a frozen scenario. */
export async function advanceTime(
  page: Page,
  durationMs: number,
): Promise<void> {
  await page.evaluate(ms => window.scenario.clock.advanceBy(ms), durationMs);
}
