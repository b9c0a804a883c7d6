import { availableParallelism } from 'node:os';
import path from 'node:path';
import { context } from 'esbuild';
import { PROJECT_ROOT, runExpo } from './runExpo';

/**
 * Exports the dev entry as a production web bundle and serves it on loopback. Resolves to `{ url, close }`.
 * When SLIPJAI_APP_URL names a server that is already running, that one is used instead.
 */
export async function serveWebExport() {
    if (process.env.SLIPJAI_APP_URL) {
        return { url: process.env.SLIPJAI_APP_URL, close: async () => {} };
    }
    // Metro's default leaves one core idle.
    runExpo(['export', '--platform', 'web', '--max-workers', String(availableParallelism()), 'dev']);
    const server = await context({});
    const { port } = await server.serve({ servedir: path.join(PROJECT_ROOT, 'dev/dist'), host: '127.0.0.1', port: 0 });
    return { url: `http://127.0.0.1:${port}`, close: () => server.dispose() };
}
