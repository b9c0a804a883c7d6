import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TAX_TAGS } from '../../rules/tax';
import { toCategoryOption } from '../../utils/selectOptions';
import { hasRefundField } from '../../utils/transactionForm';
import { SelectField, SwitchField } from '../inputs';

/** The category, the tax tag and the refund flag. */
export const ClassificationFields = ({ control, transaction, pockets, categories }) => {
    const { t } = useTranslation();
    const [direction, pocketId, isRefund] = useWatch({ control, name: ['direction', 'pocketId', 'isRefund'] });
    const categoryOptions = [
        ...(direction === transaction.direction && transaction.categoryId !== null
            ? []
            : [{ value: null, label: t('transactionForm.automaticCategory'), icon: 'sparkles' }]),
        ...categories.map((category) => toCategoryOption(t, category)),
    ];
    const taxTagOptions = [
        { value: null, label: t('common.none') },
        ...TAX_TAGS.map((taxTag) => ({ value: taxTag, label: t(`taxTags.${taxTag}`) })),
    ];

    return (
        <>
            {direction !== 'transfer' && (
                <SelectField
                    control={control}
                    name="categoryId"
                    label={t('common.category')}
                    options={categoryOptions}
                />
            )}
            <SelectField control={control} name="taxTag" label={t('transactionForm.taxTag')} options={taxTagOptions} />
            {hasRefundField(transaction, { direction, pocketId, isRefund }, pockets) && (
                <SwitchField
                    control={control}
                    name="isRefund"
                    label={t('transactionForm.refund')}
                    hint={t(`transactionForm.refundHints.${direction}`)}
                />
            )}
        </>
    );
};
