import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormatters } from '../utils/formatDate';
import { formatMoney } from '../utils/formatMoney';
import { useAreAmountsHidden } from './useSetting';

/** The date formatters in the interface language, and `formatAmount(satang)`, which honours hidden amounts. */
export function useFormatters() {
    const { language } = useTranslation().i18n;
    const isHidden = useAreAmountsHidden();

    return useMemo(
        () => ({
            ...createDateFormatters(language),
            formatAmount: (satang, { showPlusSign } = {}) => formatMoney(satang, { isHidden, showPlusSign }),
        }),
        [language, isHidden],
    );
}
