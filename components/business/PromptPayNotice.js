import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../hooks/useSetting';
import { Notice } from '../common';

/** Asks for the PromptPay ID, without which a customer's slip is assumed to be the user's own payment. */
export const PromptPayNotice = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const promptPayId = useSetting('promptPayId');

    if (promptPayId) return null;
    return (
        <Notice
            icon="qr-code"
            message={t('business.missingPromptPayId')}
            actionLabel={t('splits.qr.addId')}
            onAction={() => navigation.navigate('PromptPay')}
        />
    );
};
