import { useTranslation } from 'react-i18next';
import { Button, HideAmountsButton } from '../components/buttons';
import { Page, QueryPage, Row } from '../components/common';
import { HeaderTile, SplitList } from '../components/splits';
import { useQuery } from '../hooks/useQuery';
import { listSplits } from '../services/splitService';

export default function SplitsScreen({ navigation }) {
    const { t } = useTranslation();
    const splitsQuery = useQuery(listSplits);
    const title = t('menu.Splits.title');

    return (
        <QueryPage query={splitsQuery} title={title}>
            {({ splits, owedSatang }) => (
                <Page
                    title={title}
                    scrollable={false}
                    actions={<HideAmountsButton />}
                    headerContent={
                        splits.length > 0 && (
                            <Row>
                                <HeaderTile label={t('splits.owedToYou')} satang={owedSatang} />
                            </Row>
                        )
                    }
                    footer={
                        <Button
                            icon="add"
                            label={t('splits.create')}
                            onPress={() => navigation.navigate('SplitForm')}
                        />
                    }
                >
                    <SplitList splits={splits} />
                </Page>
            )}
        </QueryPage>
    );
}
