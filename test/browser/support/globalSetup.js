import { serveWebExport } from '../../../dev/node/serveWebExport';

export default async function startAppServer() {
    const server = await serveWebExport();
    process.env.SLIPJAI_APP_URL = server.url;
    return server.close;
}
