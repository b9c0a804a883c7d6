export function createExportServices() {
    return {};
}
