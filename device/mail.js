import Constants from 'expo-constants';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { AppError } from '../rules/AppError';

export const mail = {
    /** The SLIPJAI_SUPPORT_EMAIL build setting, or null when it is unset. */
    getSupportAddress: () => Constants.expoConfig.extra.supportEmail ?? null,

    /** Resolves when the composer closes. Android cannot report whether the mail was sent, so there is no result. */
    async presentComposer({ recipients, subject, body, attachmentUris }) {
        if (!(await isAvailableAsync())) {
            throw new AppError('support.errors.noMailApp', 'isAvailableAsync() returned false');
        }
        await composeAsync({ recipients, subject, body, attachments: attachmentUris, isHtml: false });
    },
};
