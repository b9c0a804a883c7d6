import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { createStyles } from '../../hooks/useTheme';
import { markDayBoundaries } from '../../rules/search';
import { DayListItem } from './DayListItem';

// FlashList would otherwise keep an old row in view, and hide the new results that come before it.
const NO_SCROLL_ANCHORING = { disabled: true };

const renderItem = ({ item }) => <DayListItem {...item} />;
const getItemKey = (item) => item.transaction.id;

/** Transactions grouped by day. It returns to the top when `filters` change. */
export const TransactionList = ({ transactions, filters, emptyState, onEndReached }) => {
    const styles = useStyles();
    const listRef = useRef(null);
    const items = useMemo(() => markDayBoundaries(transactions), [transactions]);

    useEffect(() => {
        listRef.current.scrollToTop();
    }, [filters]);

    return (
        <FlashList
            ref={listRef}
            data={items}
            renderItem={renderItem}
            keyExtractor={getItemKey}
            onEndReached={onEndReached}
            ListEmptyComponent={emptyState}
            maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        />
    );
};

const useStyles = createStyles((theme) => ({
    content: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.xxxl },
}));
