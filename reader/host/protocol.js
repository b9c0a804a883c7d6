/**
 * The messages between the app and the reader page. Each is a JSON string, because a WebView carries only strings.
 *
 * Request:  { id, methodName, args }
 * Response: { id, result } or { id, error: { code, message } }, where `code` is an AppError code
 *
 * The page reports the outcome of its start-up as the response to STARTUP_REQUEST_ID, a request that is never sent.
 */
import { decodeBase64, encodeBase64 } from '../../utils/base64';

export const STARTUP_REQUEST_ID = 0;

export const READER_ERROR_CODES = {
    crashed: 'scan.errors.readerCrashed',
    unavailable: 'scan.errors.readerUnavailable',
    unsupported: 'scan.errors.readerUnsupported',
};

export function encodeRequest({ id, methodName, args }) {
    const encodedArgs = args.map((arg) => (ArrayBuffer.isView(arg) ? { base64: encodeBase64(arg) } : { json: arg }));
    return JSON.stringify({ id, methodName, args: encodedArgs });
}

export function decodeRequest(message) {
    const { id, methodName, args } = JSON.parse(message);
    return { id, methodName, args: args.map((arg) => ('base64' in arg ? decodeBase64(arg.base64) : arg.json)) };
}
