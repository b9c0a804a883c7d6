import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { divideBill, MAX_SPLIT_TEXT_LENGTH, parseSplitAmounts } from '../../rules/splits';
import { createSplit } from '../../services/splitService';
import { Card } from '../cards';
import { FormPage } from '../common';
import { AmountField, TextField } from '../inputs';
import { ExpenseFields, UNRESOLVED_EXPENSE_ID } from './ExpenseFields';
import { FriendFields } from './FriendFields';
import { SharePreview } from './SharePreview';

function validateOwnShare(ownShare, { total, friends }) {
    divideBill({ ...parseSplitAmounts({ total, ownShare }), friendCount: friends.length });
}

export const SplitForm = ({ pocketId, hasPockets, paidAt, recentFriendNames }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const services = useServices();
    const form = useForm({
        defaultValues: {
            title: '',
            total: '',
            ownShare: '',
            friends: [{ name: '' }],
            expenseId: UNRESOLVED_EXPENSE_ID,
            pocketId,
            paidAt,
        },
    });
    const { control } = form;

    function saveSplit(values) {
        const friendNames = values.friends.map((friend) => friend.name);
        const expenseId = values.expenseId === UNRESOLVED_EXPENSE_ID ? undefined : values.expenseId;
        return createSplit(services, { ...values, ...parseSplitAmounts(values), friendNames, expenseId });
    }

    return (
        <FormPage
            form={form}
            title={t('splits.create')}
            headerContent={<SharePreview control={control} />}
            submitLabel={t('splits.form.submit')}
            onSubmit={saveSplit}
            onSaved={(splitId) => navigation.replace('SplitDetail', { splitId })}
        >
            <Card>
                <AmountField control={control} name="total" label={t('splits.total')} />
                <TextField
                    control={control}
                    name="title"
                    label={t('splits.form.title')}
                    placeholder={t('splits.form.titlePlaceholder')}
                    maxLength={MAX_SPLIT_TEXT_LENGTH}
                />
                <ExpenseFields form={form} hasPockets={hasPockets} />
            </Card>
            <Card>
                <FriendFields control={control} recentNames={recentFriendNames} />
                <AmountField
                    required={false}
                    control={control}
                    name="ownShare"
                    label={t('splits.ownShare')}
                    hint={t('splits.form.ownShareHint')}
                    validate={validateOwnShare}
                />
            </Card>
        </FormPage>
    );
};
