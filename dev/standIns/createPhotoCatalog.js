import { AppError } from '../../rules/AppError';

function isAccessible(photo, access) {
    return access === 'granted' || (access === 'limited' && photo.isAllowed);
}

/**
 * The queries of a photo library over plain records, for the browser and for Node.
 * `loadPhotos()` resolves to `{ assetId, savedAt, fileName?, width?, height?, albumTitle?, isAllowed?, isInCloud? }`
 * records, where `isAllowed` marks the photos that limited access includes. `loadPhoto(assetId)` resolves to one.
 */
export function createPhotoCatalog({ loadPhotos, loadPhoto, getAccess }) {
    async function listAccessiblePhotos() {
        const access = await getAccess();
        return (await loadPhotos()).filter((photo) => isAccessible(photo, access));
    }

    async function findPhoto(assetId) {
        const photo = await loadPhoto(assetId);
        return photo && isAccessible(photo, await getAccess()) ? photo : null;
    }

    return {
        findPhoto,

        /** Like findPhoto, but rejects as the phone does when the photo's file cannot be opened. */
        async openPhoto(assetId) {
            const photo = await findPhoto(assetId);
            if (!photo) throw new AppError('scan.errors.photoMissing', `Asset ${assetId} is not accessible`);
            if (photo.isInCloud) throw new AppError('scan.errors.photoInCloud', `Asset ${assetId} has no local file`);
            return photo;
        },

        async listAlbums() {
            const titles = new Set((await listAccessiblePhotos()).map((photo) => photo.albumTitle).filter(Boolean));
            return [...titles].map((title) => ({ id: title, title }));
        },

        async listPhotos({ savedSinceAt, albumId, offset, limit }) {
            return (await listAccessiblePhotos())
                .filter((photo) => photo.savedAt >= savedSinceAt && (!albumId || photo.albumTitle === albumId))
                .sort((first, second) => second.savedAt - first.savedAt)
                .slice(offset, offset + limit)
                .map(({ assetId, fileName, width, height }) => ({ assetId, fileName, width, height }));
        },
    };
}
