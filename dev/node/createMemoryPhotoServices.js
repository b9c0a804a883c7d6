import { createPhotoCatalog } from '../standIns/createPhotoCatalog';

/**
 * The `photoLibrary`, `images` and `reader` services over `library`, which is `{ access, photos }` and may be changed.
 * The photos have no pixels: the reader finds a photo's `qrText`, if it has one, and no text.
 * `images.loadedAssetIds` lists the photos that were opened, in order.
 */
export function createMemoryPhotoServices(library) {
    const getAccess = async () => library.access;
    const { listAlbums, listPhotos, findPhoto, openPhoto } = createPhotoCatalog({
        getAccess,
        loadPhotos: async () => library.photos,
        loadPhoto: async (assetId) => library.photos.find((photo) => photo.assetId === assetId),
    });
    const loadedAssetIds = [];

    return {
        photoLibrary: { getAccess, listAlbums, listPhotos },
        images: {
            loadedAssetIds,
            async load({ assetId }) {
                loadedAssetIds.push(assetId);
                const { qrText = '' } = await openPhoto(assetId);
                return { bytes: Buffer.from(qrText), imageHash: assetId };
            },
            getDisplayUri: async ({ assetId }) => (await findPhoto(assetId))?.assetId ?? null,
        },
        reader: {
            openImage: async (bytes) => ({ isOpen: bytes.length > 0, qrTexts: [bytes.toString()].filter(Boolean) }),
            readLines: async () => [],
            readRegions: async () => [],
        },
    };
}
