import { selectDueAssetIds, selectSkippedAssetIds } from '../database/scanQueries';
import { isBankAlbumTitle, isSlipCandidate } from '../rules/photos';

const PAGE_SIZE = 500;

async function listUnreadPhotos(services, { savedSinceAt, albumId, signal }) {
    const unreadPhotos = [];
    for (let offset = 0; !signal.aborted; offset += PAGE_SIZE) {
        const page = await services.photoLibrary.listPhotos({ savedSinceAt, albumId, offset, limit: PAGE_SIZE });
        const candidates = page.filter(isSlipCandidate);
        const assetIds = candidates.map((photo) => photo.assetId);
        const skippedIds = await services.database.read((sql) =>
            selectSkippedAssetIds(sql, assetIds, services.clock.now()),
        );
        unreadPhotos.push(...candidates.filter((photo) => !skippedIds.has(photo.assetId)));
        if (page.length < PAGE_SIZE) break;
    }
    return unreadPhotos;
}

async function listBankAlbumAssetIds(services, { savedSinceAt, signal }) {
    const albums = await services.photoLibrary.listAlbums();
    const photosByAlbum = await Promise.all(
        albums
            .filter((album) => isBankAlbumTitle(album.title))
            .map((album) => listUnreadPhotos(services, { savedSinceAt, albumId: album.id, signal })),
    );
    return new Set(photosByAlbum.flat().map((photo) => photo.assetId));
}

/**
 * The photos that a scan has to read, from metadata alone: bank albums first, then the rest, each newest first.
 * Retries come last, so that a photo which crashes the reader delays no other; they have no age limit.
 */
export async function buildScanQueue(services, { savedSinceAt, signal }) {
    const dueIds = new Set(await services.database.read((sql) => selectDueAssetIds(sql, services.clock.now())));
    const unreadPhotos = await listUnreadPhotos(services, { savedSinceAt, signal });
    // A photo saved during the listing shifts the offsets, which repeats a photo on the next page.
    const photosById = new Map(unreadPhotos.map((photo) => [photo.assetId, photo]));
    const newPhotos = [...photosById.values()].filter((photo) => !dueIds.has(photo.assetId));
    const bankAssetIds =
        newPhotos.length > 1 ? await listBankAlbumAssetIds(services, { savedSinceAt, signal }) : new Set();

    return [
        ...newPhotos.filter((photo) => bankAssetIds.has(photo.assetId)),
        ...newPhotos.filter((photo) => !bankAssetIds.has(photo.assetId)),
        ...[...dueIds].map((assetId) => photosById.get(assetId) ?? { assetId }),
    ];
}
