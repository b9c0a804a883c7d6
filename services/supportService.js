import { getTranslator } from '../locales/i18n';
import { AppError } from '../rules/AppError';

/** The draft for `services.mail.presentComposer`. It holds the slip's image and nothing else from the ledger. */
export async function createSupportMail(services, { assetId, fileName }) {
    const image = await services.images.exportJpeg({ assetId, fileName });
    if (image === null) {
        throw new AppError('scan.errors.photoMissing', 'exportJpeg() found no image for the slip');
    }
    const t = getTranslator(services);
    const supportAddress = services.mail.getSupportAddress();
    return {
        recipients: supportAddress === null ? [] : [supportAddress],
        subject: t('support.subject'),
        body: t('support.body'),
        attachmentUris: [image.uri],
    };
}
