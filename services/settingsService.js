export function updateSettings(services, changes) {
    return services.settings.update(changes);
}

export function openSystemSettings(services) {
    return services.systemSettings.open();
}
