import { createSupportMail } from '../../services/supportService';
import { createTestServices } from '../support/testServices';

const SLIP = { assetId: 'asset', fileName: null };

function createServices({ image }) {
    return createTestServices({ mail: { getSupportAddress: () => null }, images: { exportJpeg: async () => image } });
}

test('without a support address the mail has its attachment and no recipient', async () => {
    const services = await createServices({ image: { uri: 'file:///cache/slip.jpg' } });

    expect(await createSupportMail(services, SLIP)).toMatchObject({
        recipients: [],
        attachmentUris: ['file:///cache/slip.jpg'],
    });
});

test('a slip whose photo was deleted is rejected with an explanation', async () => {
    const services = await createServices({ image: null });

    await expect(createSupportMail(services, SLIP)).rejects.toMatchObject({ code: 'scan.errors.photoMissing' });
});
