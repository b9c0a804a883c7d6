import { scanFromURLAsync } from 'expo-camera';

export const QR_SCAN_TIMEOUT_MS = 5000;

/**
 * Returns `scanQr(fileUri)`, which resolves to the text of the image's QR code, or to null.
 *
 * On Android the system's scanner rejects without Google Play and can fail to settle. Neither is an error here,
 * because the reader then decodes the QR itself. After one timeout the system's scanner is not called again.
 */
export function createQrScanner() {
    let hasTimedOut = false;

    return async function scanQr(fileUri) {
        if (hasTimedOut) return null;

        const barcodes = await new Promise((resolve) => {
            const timeoutTimer = setTimeout(() => {
                hasTimedOut = true;
                resolve([]);
            }, QR_SCAN_TIMEOUT_MS);
            scanFromURLAsync(fileUri, ['qr'])
                .then(resolve, () => resolve([]))
                .finally(() => clearTimeout(timeoutTimer));
        });
        return barcodes[0]?.data ?? null;
    };
}
