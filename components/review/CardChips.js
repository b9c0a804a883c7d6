import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { POCKET_KIND_ICONS } from '../../config/pocketKinds';
import { createStyles } from '../../hooks/useTheme';
import { listCategories } from '../../services/categoryService';
import { listActivePockets } from '../../services/pocketService';
import { choosePocket, setCategory } from '../../services/reviewService';
import { toCategoryOption, toPocketOption } from '../../utils/selectOptions';
import { Row } from '../common';
import { FieldChip } from './FieldChip';
import { SelectChip } from './SelectChip';

/** The card's pocket and category. An own transfer has two pockets and no category, so its chip opens the form. */
export const CardChips = ({ card, onEdit }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const styles = useStyles();
    const pocket = card.pocket ?? card.proposedPocket;
    const pocketName = pocket?.name ?? t('review.choosePocket');
    const pocketChipProps = {
        label: t('common.pocket'),
        icon: POCKET_KIND_ICONS[pocket?.kind] ?? 'wallet',
        needsAttention: card.blockers.includes('pocketMissing') || card.doubtfulFields.includes('pocket'),
    };

    async function loadPocketOptions(services) {
        const otherPockets = (await listActivePockets(services)).filter(
            ({ id }) => !card.pocketChoices.some((choice) => choice.id === id),
        );
        return [
            ...card.pocketChoices.map((choice) => ({ ...toPocketOption(t, choice), detail: t('review.pocketFits') })),
            ...otherPockets.map((otherPocket) => toPocketOption(t, otherPocket)),
        ];
    }

    async function loadCategoryOptions(services) {
        return (await listCategories(services)).map((category) => toCategoryOption(t, category));
    }

    if (card.direction === 'transfer') {
        const toPocketName = (card.toPocket ?? card.proposedToPocket)?.name ?? t('review.choosePocket');
        return (
            <Row>
                <FieldChip {...pocketChipProps} valueText={`${pocketName} → ${toPocketName}`} onPress={onEdit} />
            </Row>
        );
    }
    return (
        <Row wrap gap="sm" style={styles.chips}>
            <SelectChip
                {...pocketChipProps}
                cardId={card.id}
                value={card.pocketId}
                valueText={pocketName}
                creation={{ label: t('common.newPocket'), onPress: () => navigation.navigate('PocketForm') }}
                loadOptions={loadPocketOptions}
                saveValue={choosePocket}
            />
            <SelectChip
                cardId={card.id}
                label={t('common.category')}
                icon={card.category.icon}
                value={card.categoryId}
                valueText={t(card.category.name)}
                loadOptions={loadCategoryOptions}
                saveValue={setCategory}
            />
        </Row>
    );
};

const useStyles = createStyles(() => ({ chips: { rowGap: 0 } }));
