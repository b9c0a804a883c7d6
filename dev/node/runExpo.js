import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs the Expo CLI offline and returns its standard output. Throws when it fails. */
export function runExpo(args, { cwd = PROJECT_ROOT, env = process.env } = {}) {
    return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
        cwd,
        env: { ...env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        encoding: 'utf8',
        stdio: 'pipe',
    });
}
