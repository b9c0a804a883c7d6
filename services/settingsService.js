export function updateSettings(services, changes) {
    return services.settings.update(changes);
}
