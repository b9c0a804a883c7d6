import { selectReferencedFileNames } from '../database/scanQueries';

/** Resolves to null when the photo has been deleted or is no longer accessible. */
export function getSlipImageUri(services, { assetId, fileName }) {
    return services.images.getDisplayUri({ assetId, fileName });
}

/**
 * Deletes temporary images, and the slip copies that no row refers to. Call it at launch, before any import starts:
 * an import saves its copy before it commits the row.
 */
export async function removeUnusedImages(services) {
    const [fileNames] = await Promise.all([services.images.listCopies(), services.images.clearTemporaryFiles()]);
    if (fileNames.length === 0) return;

    const usedFileNames = new Set(await services.database.read(selectReferencedFileNames));
    for (const fileName of fileNames) {
        if (!usedFileNames.has(fileName)) await services.images.removeCopy(fileName);
    }
}
