import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

/** Runs Expo's CLI. Its output shows only if it fails. */
export function expo(args: string[], cwd = ROOT): void {
    execFileSync(process.execPath, [path.join(ROOT, 'scripts/expo.js'), ...args], {
        cwd,
        encoding: 'utf8',
        stdio: 'pipe',
    });
}
