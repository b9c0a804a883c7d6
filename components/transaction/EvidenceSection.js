import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { markNotDuplicate } from '../../services/duplicateService';
import { showToast } from '../../stores/toastStore';
import { Button } from '../buttons';
import { Card } from '../cards';
import { AppText, PrivateText } from '../common';

/** The bank alerts and receipts that belong to a transaction. One that was merged by mistake can be separated. */
export const EvidenceSection = ({ transaction }) => {
    const { t } = useTranslation();
    const { alerts, separableEvidence } = transaction;
    const separateAction = useAction(markNotDuplicate, {
        onSuccess: () => showToast({ message: t('duplicates.separated') }),
    });
    const isSeparable = ({ evidenceId }) => separableEvidence.some((evidence) => evidence.evidenceId === evidenceId);

    return [...alerts.filter((alert) => !isSeparable(alert)), ...separableEvidence].map((evidence) => (
        <Card key={evidence.evidenceId} gap="sm">
            <AppText variant="label" weight="semibold">
                {t(`transactionForm.evidenceKinds.${evidence.kind}`)}
            </AppText>
            {Boolean(evidence.text) && (
                <PrivateText variant="detail" color="secondary">
                    {evidence.text}
                </PrivateText>
            )}
            {isSeparable(evidence) && (
                <Button
                    compact
                    variant="secondary"
                    label={t('transactionForm.separate')}
                    onPress={() => separateAction.run(evidence.evidenceId)}
                />
            )}
        </Card>
    ));
};
