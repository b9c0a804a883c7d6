import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { CardNote } from './CardNote';
import { ProposedPlanNote } from './ProposedPlanNote';

/** The card's secondary fields, and its first blocker or its doubtful fields. */
export const CardNotes = ({ card }) => {
    const { t } = useTranslation();
    const { formatAmount } = useFormatters();
    const { direction, feeSatang } = card;
    const blocker = card.question ? null : card.blockers[0];
    const doubtfulFieldNames = card.doubtfulFields.map((field) => t(`review.fieldNames.${field}`)).join(', ');

    return (
        <>
            {direction === 'transfer' && <CardNote icon="swap-horizontal" text={t('review.ownTransfer')} />}
            {card.purpose === 'refund' && <CardNote icon="arrow-undo-outline" text={t('review.refund')} />}
            {direction !== 'in' && feeSatang > 0 && (
                <CardNote icon="pricetag-outline" text={t('review.fee', { amount: formatAmount(feeSatang) })} />
            )}
            {card.alerts.map((alert) => (
                <CardNote key={alert.evidenceId} isPrivate icon="chatbox-outline" text={alert.text} />
            ))}
            {Boolean(card.note) && <CardNote isPrivate icon="document-text-outline" text={card.note} />}
            {card.source === 'voice' && <ProposedPlanNote key={card.id} card={card} />}
            {card.isAlreadyInBalance && <CardNote icon="checkmark-done" text={t('review.alreadyInBalance')} />}
            {blocker && <CardNote icon="alert-circle-outline" color="amber" text={t(`ledger.blockers.${blocker}`)} />}
            {!blocker && doubtfulFieldNames !== '' && (
                <CardNote
                    icon="help-circle-outline"
                    color="amber"
                    text={t('review.checkFields', { fieldNames: doubtfulFieldNames })}
                />
            )}
        </>
    );
};
