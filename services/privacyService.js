/** Deletes everything that the app stores on the device. Settings go last, so that the lock outlives a failure. */
export async function eraseAllData(services) {
    await services.database.erase();
    await services.settings.reset();
}
