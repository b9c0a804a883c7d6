import { create } from 'zustand';
import { persist } from 'zustand/middleware';

/** The simulated phone's own settings. They survive a reload, as a phone's survive an app restart. */
export const usePhoneState = create(
    persist(
        () => ({
            clockOffsetMs: 0,
            /** An empty string follows the browser's language. */
            languageCode: '',
            isOnline: true,
            hasPasscode: true,
            /** Whether an empty photo library is filled with the sample slips. */
            hasSamplePhotos: true,
        }),
        { name: 'slipjai.dev.phone' },
    ),
);
