import {
    addListener,
    Album,
    AssetField,
    getPermissionsAsync,
    MediaType,
    presentPermissionsPicker,
    Query,
    requestPermissionsAsync,
} from 'expo-media-library';
import { Platform } from 'react-native';

const IS_WRITE_ONLY = false;
// Without this list, Android also asks for video and audio, which the manifest does not declare.
const MEDIA_KINDS = ['photo'];

function toAccess({ status, accessPrivileges }) {
    return accessPrivileges === 'limited' ? 'limited' : status;
}

async function getAccess() {
    return toAccess(await getPermissionsAsync(IS_WRITE_ONLY, MEDIA_KINDS));
}

/** Android's creation time is the EXIF capture time, which is null for most saved images. */
function getSavedAtField() {
    return Platform.OS === 'android' ? AssetField.MODIFICATION_TIME : AssetField.CREATION_TIME;
}

export const photoLibrary = {
    /** Resolves to 'granted', 'limited', 'denied' or 'undetermined'. */
    getAccess,

    requestAccess: async () => toAccess(await requestPermissionsAsync(IS_WRITE_ONLY, MEDIA_KINDS)),

    presentLimitedPicker: () => presentPermissionsPicker(MEDIA_KINDS),

    async listAlbums() {
        // On iOS, Album.getAll() rejects without full access.
        if ((await getAccess()) !== 'granted') return [];
        const albums = await Album.getAll();
        return Promise.all(albums.map(async (album) => ({ id: album.id, title: await album.getTitle() })));
    },

    /** One page of photo metadata, newest first. `fileName`, `width` and `height` can be null. */
    async listPhotos({ savedSinceAt, albumId, offset, limit }) {
        const query = new Query()
            .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
            .gte(getSavedAtField(), savedSinceAt)
            .orderBy({ key: getSavedAtField(), ascending: false })
            .offset(offset)
            .limit(limit);
        const rows = await (albumId ? query.album(new Album(albumId)) : query).exeForMetadata();
        return rows.map(({ id, filename, width, height }) => ({ assetId: id, fileName: filename, width, height }));
    },

    subscribe(listener) {
        const subscription = addListener(listener);
        return () => subscription.remove();
    },
};
