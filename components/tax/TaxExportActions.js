import { useTranslation } from 'react-i18next';
import { createTaxCsv, createTaxPdf } from '../../services/taxService';
import { openTab } from '../../stores/navigationStore';
import { Notice } from '../common';
import { ExportButton } from '../history';
import { PremiumGate } from '../premium';

export const TaxExportActions = ({ year, totals }) => {
    const { t } = useTranslation();

    if (totals.every((total) => total.transactionCount === 0)) {
        return (
            <Notice
                icon="pricetag"
                message={t('tax.empty')}
                actionLabel={t('tax.openHistory')}
                onAction={() => openTab('History', {})}
            />
        );
    }
    return (
        <>
            <ExportButton label={t('csv.export')} createFile={createTaxCsv} input={year} />
            <PremiumGate feature="taxPdf">
                <ExportButton
                    variant="secondary"
                    icon="document-text-outline"
                    label={t('tax.exportPdf')}
                    createFile={createTaxPdf}
                    input={year}
                />
            </PremiumGate>
        </>
    );
};
