import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Column, QueryView } from '../common';

// FlashList keeps its first visible item in place. With the header as an item, a new card appears in view while the
// list is at its top, and moves nothing once the user has scrolled down.
const HEADER_ITEM = { id: 'header', type: 'header' };

const getItemId = (item) => item.id;
const getItemType = (item) => item.type ?? 'card';

// Each import of a scan reloads the list with new objects, so a card renders again only when its content differs.
const MemoizedCard = memo(
    function ItemCard({ item, renderCard }) {
        return renderCard(item);
    },
    (previous, next) =>
        previous.renderCard === next.renderCard && JSON.stringify(previous.item) === JSON.stringify(next.item),
);

/**
 * A recycling list of cards over a usePagedQuery result. `getItems(query.data)` returns JSON items, each with an `id`,
 * and with a `type` when the cards are of several kinds.
 */
export const CardList = ({ query, getItems, renderCard, header, emptyState }) => {
    const styles = useStyles();
    const items = query.data ? getItems(query.data) : [];

    const renderItem = ({ item }) =>
        item === HEADER_ITEM ? (
            <Column gap="md" style={[styles.item, styles.header]}>
                {header}
            </Column>
        ) : (
            <View style={styles.item}>
                <MemoizedCard item={item} renderCard={renderCard} />
            </View>
        );

    return (
        <FlashList
            data={[HEADER_ITEM, ...items]}
            renderItem={renderItem}
            keyExtractor={getItemId}
            getItemType={getItemType}
            onEndReached={query.loadMore}
            onEndReachedThreshold={2}
            ListFooterComponent={
                <View style={styles.footer}>
                    {items.length === 0 && <QueryView query={query}>{() => emptyState}</QueryView>}
                </View>
            }
        />
    );
};

const useStyles = createStyles((theme) => ({
    item: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.md },
    header: { paddingTop: theme.spacing.lg },
    footer: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.sizes.thumbnail },
}));
