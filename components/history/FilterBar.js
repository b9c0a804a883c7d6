import { useTranslation } from 'react-i18next';
import { TAX_TAG_ICONS } from '../../config/taxTags';
import { useQuery } from '../../hooks/useQuery';
import { createStyles } from '../../hooks/useTheme';
import { TAX_TAGS } from '../../rules/tax';
import { listCategories } from '../../services/categoryService';
import { listSearchablePockets } from '../../services/searchService';
import { toCategoryOption, toPocketOption } from '../../utils/selectOptions';
import { ErrorNotice, Row } from '../common';
import { DateFilterChip } from './DateFilterChip';
import { FilterChip } from './FilterChip';

export const FilterBar = ({ filters, onChange }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const { data: pockets = [], error: pocketsError } = useQuery(listSearchablePockets);
    const { data: categories = [], error: categoriesError } = useQuery(listCategories);
    const error = pocketsError ?? categoriesError;

    if (error) return <ErrorNotice error={error} />;

    return (
        <Row wrap gap="xs" style={styles.bar}>
            <DateFilterChip startDate={filters.startDate} endDate={filters.endDate} onChange={onChange} />
            <FilterChip
                title={t('common.pocket')}
                options={pockets.map((pocket) => toPocketOption(t, pocket))}
                value={filters.pocketId}
                onChange={(pocketId) => onChange({ pocketId })}
            />
            <FilterChip
                title={t('common.category')}
                options={categories.map((category) => toCategoryOption(t, category))}
                value={filters.categoryId}
                onChange={(categoryId) => onChange({ categoryId })}
            />
            <FilterChip
                title={t('history.taxTag')}
                options={TAX_TAGS.map((tag) => ({ value: tag, label: t(`taxTags.${tag}`), icon: TAX_TAG_ICONS[tag] }))}
                value={filters.taxTag}
                onChange={(taxTag) => onChange({ taxTag })}
            />
        </Row>
    );
};

const useStyles = createStyles((theme) => ({
    bar: {
        rowGap: 0,
        paddingHorizontal: theme.spacing.lg,
        paddingTop: theme.spacing.sm,
        paddingBottom: theme.spacing.xs,
    },
}));
