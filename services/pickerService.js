import { importImage } from './importService';

/**
 * Imports the picker's temporary files and deletes them. Resolves to the import results.
 * A file that fails does not stop the others; the first failure is thrown at the end.
 */
export async function importPickedFiles(services, uris, { onProgress }) {
    const results = [];
    const errors = [];
    for (const [index, uri] of uris.entries()) {
        onProgress({ doneCount: index, totalCount: uris.length });
        try {
            results.push(await importImage(services, { uri }, { origin: 'picker' }));
        } catch (error) {
            errors.push(error);
        }
        await services.images.removeTemporaryFile(uri);
    }
    if (errors.length > 0) throw errors[0];
    return results;
}
