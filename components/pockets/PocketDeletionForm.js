import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { deletePocket } from '../../services/pocketDeletion';
import { openTab } from '../../stores/navigationStore';
import { Button } from '../buttons';
import { Card } from '../cards';
import { AppText, Notice, Page } from '../common';
import { PocketField } from '../inputs';

const WRITE_OFF = 'writeOff';
const NO_POCKET = 'noPocket';

/** Asks where the pocket's balance and commitments go, then deletes it. */
export const PocketDeletionForm = ({ title, pocket, pendingCount, commitmentNames }) => {
    const { t } = useTranslation();
    const { formatAmount } = useFormatters();
    const { control, handleSubmit } = useForm({ defaultValues: { balanceTarget: null, commitmentTarget: null } });
    const deleteAction = useAction(deletePocket, { onSuccess: () => openTab('Pockets') });
    const isOtherPocket = ({ id }) => id !== pocket.id;

    function submitDeletion({ balanceTarget, commitmentTarget }) {
        return deleteAction.run({
            pocketId: pocket.id,
            isWrittenOff: balanceTarget === WRITE_OFF,
            balancePocketId: balanceTarget === WRITE_OFF ? null : balanceTarget,
            commitmentPocketId: commitmentTarget === NO_POCKET ? null : commitmentTarget,
        });
    }

    const footer = (
        <Button
            variant="danger"
            icon="trash-outline"
            label={title}
            disabled={pendingCount > 0}
            isBusy={deleteAction.isRunning}
            onPress={handleSubmit(submitDeletion)}
        />
    );

    return (
        <Page title={title} subtitle={pocket.name} footer={footer}>
            {pendingCount > 0 && (
                <Notice
                    tone="warning"
                    message={t('pockets.errors.hasPending')}
                    actionLabel={t('pockets.deletion.review')}
                    onAction={() => openTab('Review')}
                />
            )}
            <Card>
                <AppText variant="label" color="secondary">
                    {t('pockets.deletion.explanation')}
                </AppText>
                {pocket.balanceSatang !== 0 && (
                    <PocketField
                        control={control}
                        name="balanceTarget"
                        label={t('pockets.deletion.moveBalance')}
                        hint={t('pockets.deletion.balanceHint', { amount: formatAmount(pocket.balanceSatang) })}
                        filter={isOtherPocket}
                        extraOptions={[
                            {
                                value: WRITE_OFF,
                                label: t('pockets.deletion.writeOff'),
                                detail: t('pockets.deletion.writeOffHint'),
                                icon: 'remove',
                            },
                        ]}
                        required
                    />
                )}
                {commitmentNames.length > 0 && (
                    <PocketField
                        control={control}
                        name="commitmentTarget"
                        label={t('pockets.deletion.moveCommitments')}
                        hint={commitmentNames.join(', ')}
                        filter={isOtherPocket}
                        extraOptions={[{ value: NO_POCKET, label: t('pockets.deletion.chooseLater'), icon: 'help' }]}
                        required
                    />
                )}
            </Card>
        </Page>
    );
};
