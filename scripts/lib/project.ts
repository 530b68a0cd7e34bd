import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

/** Runs Expo's CLI with nothing fetched and nothing reported. Its output shows only if it fails. */
export function expo(args: string[], cwd = ROOT): void {
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
        cwd,
        encoding: 'utf8',
        stdio: 'pipe',
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    });
}
