import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { POCKET_KIND_ICONS } from '../../config/pocketKinds';
import { NameField } from '../budget';
import { Button } from '../buttons';
import { Card } from '../cards';
import { FormPage } from '../common';
import { AmountField, ChoiceField } from '../inputs';
import { AccountFields } from './AccountFields';
import { BalanceField } from './BalanceField';
import { PendingSlipsSheet } from './PendingSlipsSheet';
import { PocketFlagFields } from './PocketFlagFields';
import { usePocketForm } from './usePocketForm';

/** Edits `pocket`, or adds one that starts from `defaults`. */
export const PocketForm = ({ title, pocket, defaults = {} }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { form, submitValues, pendingQuestion } = usePocketForm(pocket ?? defaults);
    const { control } = form;
    const pocketKind = useWatch({ control, name: 'kind' });
    const kindOptions = Object.entries(POCKET_KIND_ICONS).map(([kind, icon]) => ({
        value: kind,
        label: t(`pocketKinds.${kind}`),
        icon,
    }));

    return (
        <FormPage title={title} form={form} onSubmit={submitValues}>
            <Card>
                <NameField control={control} placeholder={t('pockets.form.namePlaceholder')} />
                <ChoiceField control={control} name="kind" label={t('pockets.form.kind')} options={kindOptions} />
                {!pocket && <BalanceField control={control} pocketKind={pocketKind} required={false} />}
            </Card>
            {pocketKind !== 'cash' && <AccountFields control={control} pocketKind={pocketKind} />}
            <Card>
                <AmountField
                    control={control}
                    name="budget"
                    label={t('pockets.form.budget')}
                    hint={t('pockets.form.budgetHint')}
                    required={false}
                />
            </Card>
            <PocketFlagFields control={control} isStoredAsBusiness={pocket?.isBusiness} />
            {pocket && (
                <Button
                    variant="danger"
                    icon="trash-outline"
                    label={t('common.delete')}
                    onPress={() => navigation.replace('PocketDeletion', { pocketId: pocket.id })}
                />
            )}
            {pendingQuestion && <PendingSlipsSheet {...pendingQuestion} />}
        </FormPage>
    );
};
