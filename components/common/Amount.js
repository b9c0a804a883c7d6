import { useTranslation } from 'react-i18next';
import { useAreAmountsHidden } from '../../hooks/useSetting';
import { formatMoney } from '../../utils/formatMoney';
import { AppText } from './AppText';

/** Draws every stand-alone amount. Takes AppText's props. */
export const Amount = ({ satang, showPlusSign, ...textProps }) => {
    const { t } = useTranslation();
    const isHidden = useAreAmountsHidden();
    const hiddenProps = isHidden ? { role: 'img', 'aria-label': t('common.amountHidden') } : null;

    return (
        <AppText weight="bold" {...textProps} {...hiddenProps}>
            {formatMoney(satang, { isHidden, showPlusSign })}
        </AppText>
    );
};
