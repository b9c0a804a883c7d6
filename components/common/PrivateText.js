import { useTranslation } from 'react-i18next';
import { useAreAmountsHidden } from '../../hooks/useSetting';
import { HIDDEN_TEXT } from '../../utils/formatMoney';
import { AppText } from './AppText';

/** Free text that can contain an amount, such as a note or a bank alert. It is masked while amounts are hidden. */
export const PrivateText = ({ children, ...textProps }) => {
    const { t } = useTranslation();
    const isHidden = useAreAmountsHidden();

    if (isHidden) {
        return (
            <AppText {...textProps} role="img" aria-label={t('common.textHidden')}>
                {HIDDEN_TEXT}
            </AppText>
        );
    }
    return <AppText {...textProps}>{children}</AppText>;
};
