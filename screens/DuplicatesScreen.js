import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../components/common';
import { ChipGroup } from '../components/inputs';
import { DiscardedList } from '../components/review';

const LIST_KINDS = ['duplicates', 'deleted'];

export default function DuplicatesScreen() {
    const { t } = useTranslation();
    const [kind, setKind] = useState('duplicates');
    const options = LIST_KINDS.map((value) => ({ value, label: t(`duplicates.lists.${value}.title`) }));

    return (
        <Page title={t('duplicates.title')} subtitle={t('duplicates.subtitle')} scrollable={false}>
            <DiscardedList
                key={kind}
                kind={kind}
                header={<ChipGroup label={t('duplicates.title')} options={options} value={kind} onChange={setKind} />}
            />
        </Page>
    );
}
