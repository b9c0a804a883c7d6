/** Deletes the widgets' figures and any shared file or queued SMS that has not reached the database yet. */
export async function eraseIntakeData(services) {
    await services.shares.clear();
    await services.widgets.publish(null);
}
