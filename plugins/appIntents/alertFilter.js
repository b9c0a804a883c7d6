import { parseAlert } from '../../rules/alerts';

/** Called by RecordAlertIntent in JavaScriptCore, outside React Native. */
export function isRecordable(text) {
    return parseAlert(text, { receivedAt: Date.now() }) !== null;
}
