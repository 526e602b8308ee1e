import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export function runExpo(args: string[], workingDirectory = '.'): void {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  execFileSync('npx', ['expo', ...args], { cwd: workingDirectory, env, stdio: 'inherit' });
}

/** The directory is removed when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'afterbell-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}
