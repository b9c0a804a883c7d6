import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { getShareMatch, linkRepayment } from '../../services/shareMatchService';
import { Button } from '../buttons';
import { ListRow } from '../cards';
import { Amount, AppText, Badge, Column, ErrorNotice, Notice } from '../common';
import { Sheet } from '../modals';

/** Asks which friend's share a payment repays when that is unclear, and names the share once it is known. */
export const ShareMatchAction = ({ transaction }) => {
    const { t } = useTranslation();
    const { data: match, error } = useQuery(getShareMatch, transaction.id);
    const linkAction = useAction(linkRepayment);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const [isDismissed, setIsDismissed] = useState(false);
    const closeSheet = () => setIsSheetOpen(false);

    function chooseShare(share) {
        closeSheet();
        linkAction.run({ shareId: share.id, transactionId: transaction.id });
    }

    if (error) return <ErrorNotice error={error} />;
    if (match?.repaidShare) {
        return (
            <Badge tone="success" icon="people" label={t('splits.repays', { name: match.repaidShare.friendName })} />
        );
    }
    if (isDismissed || !match?.candidateShares.length) return null;
    return (
        <>
            <Notice
                icon="people"
                message={t('splits.match.question')}
                actionLabel={t('splits.match.choose')}
                onAction={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <Sheet title={t('splits.match.title')} onClose={closeSheet}>
                    {Boolean(match.senderName) && (
                        <AppText variant="label" color="secondary">
                            {t('splits.match.hint', { name: match.senderName })}
                        </AppText>
                    )}
                    <Column>
                        {match.candidateShares.map((share) => (
                            <ListRow
                                key={share.id}
                                icon="person"
                                title={share.friendName}
                                detail={share.splitTitle}
                                trailing={<Amount satang={share.owedSatang} />}
                                onPress={() => chooseShare(share)}
                            />
                        ))}
                    </Column>
                    <Button variant="neutral" label={t('splits.match.none')} onPress={() => setIsDismissed(true)} />
                </Sheet>
            )}
        </>
    );
};
