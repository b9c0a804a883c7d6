/** Bundles each WebView page into one self-contained HTML file: the reader with its models, and scrypt. */
const { createHash } = require('node:crypto');
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { build } = require('esbuild');
const { readEngineAssets } = require('./readEngineAssets');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'generated');
const SCRYPT_ENTRY = "import { startScryptPage } from './device/scrypt/startScryptPage'; startScryptPage();";

function createReaderEntry() {
    const base64Assets = Object.fromEntries(
        Object.entries(readEngineAssets()).map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64')]),
    );
    return `import { startPage } from './reader/page/startPage'; startPage(${JSON.stringify(base64Assets)});`;
}

async function bundleScript(entrySource) {
    const { outputFiles } = await build({
        stdin: { contents: entrySource, resolveDir: PROJECT_ROOT },
        bundle: true,
        minify: true,
        // The first versions with WebAssembly SIMD.
        target: ['safari16.4', 'chrome91'],
        // Tesseract's loader requires these only when it runs under Node.
        external: ['crypto', 'fs', 'path'],
        write: false,
    });
    return outputFiles[0].text;
}

/** The policy allows only `script` itself, by its hash, and no request of any kind. */
function createPageHtml(script) {
    const scriptHash = createHash('sha256').update(script).digest('base64');
    const contentSecurityPolicy = [
        "default-src 'none'",
        `script-src 'sha256-${scriptHash}' 'wasm-unsafe-eval'`,
        "base-uri 'none'",
        "form-action 'none'",
    ].join('; ');
    return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<script>${script}</script>
`;
}

async function buildPage(fileName, entrySource) {
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    await writeFile(path.join(OUTPUT_DIRECTORY, fileName), createPageHtml(await bundleScript(entrySource)));
}

buildPage('readerPage.html', createReaderEntry());
buildPage('scryptPage.html', SCRYPT_ENTRY);
