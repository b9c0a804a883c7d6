import { PhotoAccessNotice } from './PhotoAccessNotice';
import { ScanActivity } from './ScanActivity';

/** Renders nothing while the scan is idle with full access. Its parent supplies the gap between its parts. */
export const ScanStatus = () => (
    <>
        <PhotoAccessNotice />
        <ScanActivity />
    </>
);
