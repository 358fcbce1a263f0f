import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;

// On macOS it is behind a link, and a source map's relative paths start from the real place.
const scratch = mkdtempSync(join(realpathSync(tmpdir()), 'cordon-check-'));
process.on('exit', () => rmSync(scratch, { force: true, recursive: true }));

/** A new temporary folder, which is removed when the process ends. */
export function scratchFolder(): string {
  return mkdtempSync(join(scratch, 'step-'));
}

export function read(path: string): string {
  return readFileSync(path, 'utf8');
}

/** Gives what the program prints. If it fails, the error holds what it complained of. */
export function run(program: string, args: string[], env: NodeJS.ProcessEnv = {}): string {
  return execFileSync(program, args, {
    encoding: 'utf8',
    env: { ...process.env, ...env },
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}
