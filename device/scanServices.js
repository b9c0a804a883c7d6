export function createScanServices() {
    return {};
}
