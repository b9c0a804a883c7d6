import { IconDisc } from '../common';
import { SlipThumbnail } from '../scan';

const ICON_BY_SOURCE = {
    slip: 'receipt',
    share: 'receipt',
    sms: 'chatbox',
    voice: 'mic',
    manual: 'create',
    payday: 'calendar',
};

/** The payment's slip, or an icon for its source when it has none. */
export const PaymentThumbnail = ({ payment }) =>
    payment.slip ? (
        <SlipThumbnail slip={payment.slip} />
    ) : (
        <IconDisc name={ICON_BY_SOURCE[payment.source]} size="discLarge" />
    );
