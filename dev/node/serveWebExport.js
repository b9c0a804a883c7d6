import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { context } from 'esbuild';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

/**
 * Exports the dev entry as a production web bundle and serves it on loopback. Resolves to `{ url, close }`.
 * When SLIPJAI_APP_URL names a server that is already running, that one is used instead.
 */
export async function serveWebExport() {
    if (process.env.SLIPJAI_APP_URL) {
        return { url: process.env.SLIPJAI_APP_URL, close: async () => {} };
    }
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', 'dev'], {
        cwd: PROJECT_ROOT,
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: ['ignore', 'ignore', 'inherit'],
    });
    const server = await context({});
    const { port } = await server.serve({ servedir: path.join(PROJECT_ROOT, 'dev/dist'), host: '127.0.0.1', port: 0 });
    return { url: `http://127.0.0.1:${port}`, close: () => server.dispose() };
}
