import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons';
import { Row } from '../common';

export const AddCommitmentButtons = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <Row gap="sm">
            <Button fill variant="secondary" label={t('plans.add')} onPress={() => navigation.navigate('PlanForm')} />
            <Button fill label={t('bills.add')} onPress={() => navigation.navigate('BillForm')} />
        </Row>
    );
};
