import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../components/cards';
import { FormPage, QueryPage } from '../components/common';
import { AmountField, TextField } from '../components/inputs';
import { ExpenseFields, FriendFields, SharePreview, UNRESOLVED_EXPENSE_ID } from '../components/splits';
import { useQuery } from '../hooks/useQuery';
import { useServices } from '../hooks/useServices';
import { divideBill, MAX_SPLIT_TEXT_LENGTH, parseSplitAmounts } from '../rules/splits';
import { createSplit, getSplitFormDefaults } from '../services/splitService';

function validateOwnShare(ownShare, { total, friends }) {
    divideBill({ ...parseSplitAmounts({ total, ownShare }), friendCount: friends.length });
}

const SplitForm = ({ pocketId, hasPockets, paidAt, recentFriendNames }) => {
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

export default function SplitFormScreen() {
    const { t } = useTranslation();
    const defaultsQuery = useQuery(getSplitFormDefaults);

    return (
        <QueryPage query={defaultsQuery} title={t('splits.create')}>
            {(defaults) => <SplitForm {...defaults} />}
        </QueryPage>
    );
}
