import { execFileSync } from 'node:child_process';
import type { LaunchOptions } from '@playwright/test';

/** Uses the browser at CHROMIUM_PATH, or else the `chromium` on PATH. */
export function getChromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  // Without hinting, glyph widths are the font's own, as on phones.
  return { executablePath, args: ['--font-render-hinting=none'] };
}
