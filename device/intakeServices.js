export function createIntakeServices() {
    return {};
}
