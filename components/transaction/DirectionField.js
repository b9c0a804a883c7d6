import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/useFormField';
import { ChipGroup } from '../inputs';

const ICON_BY_DIRECTION = { out: 'arrow-up', in: 'arrow-down', transfer: 'swap-horizontal' };

/** The category and the refund flag belong to one direction, so choosing another direction clears them. */
export const DirectionField = ({ form, transaction }) => {
    const { t } = useTranslation();
    const { value, onChange } = useFormField({ control: form.control, name: 'direction' });
    const options = Object.entries(ICON_BY_DIRECTION).map(([direction, icon]) => ({
        value: direction,
        label: t(`directions.${direction}`),
        icon,
    }));

    function changeDirection(direction) {
        if (direction === value) return;
        const isSavedDirection = direction === transaction.direction;
        onChange(direction);
        // An error on a field that this direction does not show could not be corrected.
        form.clearErrors();
        form.setValue('categoryId', isSavedDirection ? transaction.categoryId : null, { shouldDirty: true });
        form.setValue('isRefund', isSavedDirection && transaction.purpose === 'refund', { shouldDirty: true });
    }

    return (
        <ChipGroup label={t('transactionForm.direction')} options={options} value={value} onChange={changeDirection} />
    );
};
