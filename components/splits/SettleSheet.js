import { useTranslation } from 'react-i18next';
import { POCKET_KIND_ICONS } from '../../config/pocketKinds';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import { closeShare, getSettlementOptions, recordRepayment } from '../../services/manualSettlement';
import { linkRepayment } from '../../services/shareMatchService';
import { Button } from '../buttons';
import { ListRow } from '../cards';
import { Amount, QueryView } from '../common';
import { FieldFrame } from '../inputs';
import { Sheet } from '../modals';

/** Settles `share` by hand: with a recorded deposit, with a new one, or with none. */
export const SettleSheet = ({ share, onClose }) => {
    const { t } = useTranslation();
    const { formatAmount, formatDateTime } = useFormatters();
    const optionsQuery = useQuery(getSettlementOptions, share);
    const linkAction = useAction(linkRepayment);
    const recordAction = useAction(recordRepayment);
    const closeAction = useAction(closeShare);

    function runAndClose(action, input) {
        action.run(input);
        onClose();
    }

    return (
        <Sheet title={t('splits.settle.title', { name: share.friendName })} onClose={onClose}>
            <QueryView query={optionsQuery}>
                {({ deposits, pockets }) => (
                    <>
                        {deposits.length > 0 && (
                            <FieldFrame label={t('splits.settle.deposits')}>
                                {deposits.map((deposit) => (
                                    <ListRow
                                        key={deposit.id}
                                        icon="arrow-down"
                                        iconColor="green"
                                        title={deposit.counterparty || t('directions.in')}
                                        detail={formatDateTime(deposit.occurredAt)}
                                        trailing={<Amount satang={deposit.amountSatang} color="green" />}
                                        onPress={() =>
                                            runAndClose(linkAction, { shareId: share.id, transactionId: deposit.id })
                                        }
                                    />
                                ))}
                            </FieldFrame>
                        )}
                        {pockets.length > 0 && (
                            <FieldFrame label={t('splits.settle.pockets', { amount: formatAmount(share.owedSatang) })}>
                                {pockets.map((pocket) => (
                                    <ListRow
                                        key={pocket.id}
                                        icon={POCKET_KIND_ICONS[pocket.kind]}
                                        title={pocket.name}
                                        onPress={() =>
                                            runAndClose(recordAction, { shareId: share.id, pocketId: pocket.id })
                                        }
                                    />
                                ))}
                            </FieldFrame>
                        )}
                        <Button
                            variant="secondary"
                            label={t('splits.settle.close')}
                            onPress={() => runAndClose(closeAction, share.id)}
                        />
                    </>
                )}
            </QueryView>
        </Sheet>
    );
};
