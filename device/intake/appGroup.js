import { Paths } from 'expo-file-system';

/** The iOS app group that the app shares with its extensions, as `{ id, directory }`. Null on Android. */
export function getAppGroup() {
    const [id] = Object.keys(Paths.appleSharedContainers);
    return id ? { id, directory: Paths.appleSharedContainers[id] } : null;
}
