import { useTranslation } from 'react-i18next';
import { createSearchCsv } from '../../services/csvExport';
import { ExportButton } from './ExportButton';

/** Shares the transactions that match `filters` (see searchTransactions) as a CSV file. */
export const CsvExportButton = ({ filters }) => {
    const { t } = useTranslation();
    return <ExportButton variant="secondary" label={t('csv.export')} createFile={createSearchCsv} input={filters} />;
};
