import { AppError } from '../../rules/AppError';
import { decodeBase64 } from '../../utils/base64';
import { createEngine } from '../engine/createEngine';
import { decodeRequest, READER_ERROR_CODES, STARTUP_REQUEST_ID } from '../host/protocol';
import { decodeImage } from './decodeImage';

function postResponse(response) {
    self.ReactNativeWebView.postMessage(JSON.stringify(response));
}

async function handleRequest(engine, message) {
    const { id, methodName, args } = decodeRequest(message);
    try {
        postResponse({ id, result: await engine[methodName](...args) });
    } catch (error) {
        const code = error instanceof AppError ? error.code : READER_ERROR_CODES.crashed;
        postResponse({ id, error: { code, message: String(error) } });
    }
}

/** iOS Lockdown Mode removes WebAssembly, and an old Android WebView cannot validate Tesseract's SIMD instructions. */
function isEngineSupported(assets) {
    return typeof WebAssembly !== 'undefined' && WebAssembly.validate(assets.tesseractWasm);
}

/** The reader page's entry point. `base64Assets` maps each engine asset's name to its bytes in base64. */
export async function startPage(base64Assets) {
    // A Content Security Policy cannot forbid navigation. Where this API is missing, the WebView's props do.
    self.navigation?.addEventListener('navigate', (event) => event.preventDefault());

    const assets = Object.fromEntries(
        Object.entries(base64Assets).map(([name, base64]) => [name, decodeBase64(base64)]),
    );
    try {
        const engine = await createEngine({ assets, decodeImage });
        // Android dispatches messages on the document and iOS on the window; the capture phase receives both.
        self.addEventListener('message', (event) => handleRequest(engine, event.data), { capture: true });
        postResponse({ id: STARTUP_REQUEST_ID });
    } catch (error) {
        const code = isEngineSupported(assets) ? READER_ERROR_CODES.unavailable : READER_ERROR_CODES.unsupported;
        postResponse({ id: STARTUP_REQUEST_ID, error: { code, message: String(error) } });
    }
}
