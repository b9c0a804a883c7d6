import { AppError } from '../../rules/AppError';
import { queueImages } from '../../services/inboxService';
import { importPickedFiles } from '../../services/pickerService';
import { removeUnusedImages } from '../../services/slipImageService';
import { listTransactions } from '../support/ledgerFixtures';
import { createScanTestServices } from '../support/scanFixtures';

let services;
let copyFileNames;

function importPicked(...uris) {
    return importPickedFiles(services, uris, { onProgress: () => {} });
}

beforeEach(async () => {
    copyFileNames = new Set();
    const images = {
        load: jest.fn(async ({ uri }) => ({ bytes: Buffer.alloc(0), imageHash: uri })),
        async saveCopy({ uri }) {
            copyFileNames.add(uri);
            return uri;
        },
        listCopies: async () => [...copyFileNames],
        removeCopy: async (fileName) => copyFileNames.delete(fileName),
        removeTemporaryFile: jest.fn(),
        clearTemporaryFiles: jest.fn(),
    };
    services = await createScanTestServices([], { images });
});

describe('importPickedFiles', () => {
    beforeEach(async () => {
        services.images.load.mockRejectedValueOnce(new AppError('errors.diskFull', 'Injected failure'));
        await expect(importPicked('failing.jpg', 'slip.jpg')).rejects.toMatchObject({ code: 'errors.diskFull' });
    });

    test('imports the files that follow a failing one', async () => {
        expect(await listTransactions(services)).toHaveLength(1);
    });

    test('deletes every temporary file', () => {
        expect(services.images.removeTemporaryFile.mock.calls.flat()).toEqual(['failing.jpg', 'slip.jpg']);
    });
});

test('removeUnusedImages deletes only the copies that no row refers to', async () => {
    await importPicked('imported.jpg');
    await queueImages(services, ['queued.jpg']);
    copyFileNames.add('orphan.jpg');

    await removeUnusedImages(services);

    expect([...copyFileNames]).toEqual(['imported.jpg', 'queued.jpg']);
});
