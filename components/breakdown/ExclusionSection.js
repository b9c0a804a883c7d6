import { useTranslation } from 'react-i18next';
import { getPocketGroup, isSpendable } from '../../rules/pockets';
import { BreakdownSection } from './BreakdownSection';

/** The amounts that left to spend excludes, each with its reason. */
export const ExclusionSection = ({ summary, pending }) => {
    const { t } = useTranslation();
    const pocketLines = summary.pockets
        .filter((pocket) => !isSpendable(pocket))
        .map((pocket) => ({
            id: pocket.id,
            label: pocket.name,
            detail: t(`pockets.groups.${getPocketGroup(pocket)}`),
            satang: pocket.balanceSatang,
        }));
    const pendingLine = {
        id: 'pending',
        label: t('home.slipCount', { count: pending.count }),
        detail: t('breakdown.pending'),
        satang: pending.totalSatang,
    };

    return (
        <BreakdownSection
            title={t('breakdown.excluded')}
            lines={pending.count > 0 ? [pendingLine, ...pocketLines] : pocketLines}
        />
    );
};
