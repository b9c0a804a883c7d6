import { useTranslation } from 'react-i18next';
import { HideAmountsButton, RoundButton } from '../components/buttons';
import { Page, QueryView } from '../components/common';
import { ExportProgress, FilterBar, HistoryEmptyState, TransactionList } from '../components/history';
import { TextBox } from '../components/inputs';
import { TagTotalNotice } from '../components/tax';
import { useExport } from '../hooks/useExport';
import { useSearch } from '../hooks/useSearch';
import { MAX_SEARCH_TEXT_LENGTH } from '../rules/search';
import { createSearchCsv } from '../services/csvExport';

/** The route's params are the filters to start from, such as `{ pocketId }`. */
export default function HistoryScreen({ route }) {
    const { t } = useTranslation();
    const { query, filters, hasFilters, updateFilters, clearFilters } = useSearch(route.params);
    const csvExport = useExport(createSearchCsv);

    const actions = (
        <>
            <HideAmountsButton />
            <RoundButton
                variant="header"
                icon="share-outline"
                label={t('csv.export')}
                disabled={csvExport.isRunning || !query.data?.transactions.length}
                onPress={() => csvExport.run(filters)}
            />
        </>
    );
    const headerContent = (
        <>
            <TextBox
                label={t('history.search')}
                placeholder={t('history.searchPlaceholder')}
                value={filters.text ?? ''}
                maxLength={MAX_SEARCH_TEXT_LENGTH}
                autoCorrect={false}
                clearButtonMode="always"
                enterKeyHint="search"
                onChangeText={(text) => updateFilters({ text })}
            />
            <ExportProgress fraction={csvExport.fraction} />
        </>
    );

    return (
        <Page title={t('tabs.History')} actions={actions} headerContent={headerContent} scrollable={false}>
            <FilterBar filters={filters} onChange={updateFilters} />
            {filters.taxTag && <TagTotalNotice taxTag={filters.taxTag} endDate={filters.endDate} />}
            <QueryView query={query}>
                {({ transactions }) => (
                    <TransactionList
                        transactions={transactions}
                        filters={filters}
                        emptyState={<HistoryEmptyState hasFilters={hasFilters} onClearFilters={clearFilters} />}
                        onEndReached={query.loadMore}
                    />
                )}
            </QueryView>
        </Page>
    );
}
