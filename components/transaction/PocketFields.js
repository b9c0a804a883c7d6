import { useTranslation } from 'react-i18next';
import { AppError } from '../../rules/AppError';
import { assertValidFields } from '../../rules/transactionChecks';
import { toPocketOption } from '../../utils/selectOptions';
import { PROPOSED_POCKET_ID } from '../../utils/transactionForm';
import { PocketField } from '../inputs';

/** The pocket, and the destination pocket of a transfer. `proposal` is the new pocket on offer, or null. */
export const PocketFields = ({ control, transaction, direction, proposal, hint }) => {
    const { t } = useTranslation();

    /** PocketField lists only active pockets. */
    function getExtraOptions(savedPocket, proposedPocket) {
        const newPocket = proposedPocket && {
            ...proposedPocket,
            id: PROPOSED_POCKET_ID,
            name: t('transactionForm.newPocket', { name: proposedPocket.name }),
        };
        return [savedPocket?.isArchived && savedPocket, newPocket]
            .filter(Boolean)
            .map((pocket) => toPocketOption(t, pocket));
    }

    function assertPocketOffered(pocketId) {
        if (pocketId === PROPOSED_POCKET_ID && proposal === null) {
            throw new AppError('ledger.blockers.pocketMissing', `no pocket is proposed for direction ${direction}`);
        }
    }

    function assertDifferentPockets(toPocketId, { pocketId }) {
        if (toPocketId !== PROPOSED_POCKET_ID) assertValidFields({ direction, pocketId, toPocketId });
    }

    return (
        <>
            <PocketField
                required
                control={control}
                name="pocketId"
                label={t(direction === 'transfer' ? 'transactionForm.fromPocket' : 'common.pocket')}
                hint={hint}
                extraOptions={getExtraOptions(transaction.pocket, proposal)}
                validate={assertPocketOffered}
            />
            {direction === 'transfer' && (
                <PocketField
                    required
                    control={control}
                    name="toPocketId"
                    label={t('transactionForm.toPocket')}
                    extraOptions={getExtraOptions(transaction.toPocket, transaction.proposedToPocket)}
                    validate={assertDifferentPockets}
                />
            )}
        </>
    );
};
