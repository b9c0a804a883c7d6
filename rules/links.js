/** A 1,000-character Thai alert is 9,000 characters when percent-encoded. */
const MAX_URL_LENGTH = 10_000;
const LINK_PATTERN = /^slipjai:\/{0,3}(home|add|review|bills|premium|scan|sms)\/?(?:[?#](.*))?$/is;
// Automation apps insert a message without encoding it, so the text runs to the end, past any "&" or "#".
const TEXT_PARAMETER_PATTERN = /(?:^|&)text=(.*)$/is;

export function createLink(action) {
    return `slipjai://${action}`;
}

function decodeText(encodedText) {
    const hasLiteralPlus = /\s|%20/.test(encodedText);
    try {
        return decodeURIComponent(hasLiteralPlus ? encodedText : encodedText.replaceAll('+', ' '));
    } catch (error) {
        // A bare percent sign, as in "0%", shows that the text was never encoded.
        if (error instanceof URIError) return encodedText;
        throw error;
    }
}

/** Returns `{ action }`, with `text` for the sms action, or null when `url` is not one of the app's links. */
export function parseLink(url) {
    const match = url.length <= MAX_URL_LENGTH && LINK_PATTERN.exec(url.trim());
    if (!match) return null;

    const [, actionName, query = ''] = match;
    const action = actionName.toLowerCase();
    return action === 'sms' ? { action, text: decodeText(TEXT_PARAMETER_PATTERN.exec(query)?.[1] ?? '') } : { action };
}
