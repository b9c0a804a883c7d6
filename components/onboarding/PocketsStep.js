import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../hooks/useQuery';
import { POCKET_KINDS_BY_STEP } from '../../rules/onboarding';
import { getPocketSetup } from '../../services/onboardingService';
import { Button } from '../buttons';
import { ListCard } from '../cards';
import { QueryView } from '../common';
import { SuggestionCard } from '../income';
import { PocketRow } from '../pockets';
import { ScanStatus } from '../scan';
import { StepPage } from './StepPage';

/** Asks about accounts, cards or payment apps, according to `step`. */
export const PocketsStep = ({ step }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const pocketKinds = POCKET_KINDS_BY_STEP[step];
    const setupQuery = useQuery(getPocketSetup, pocketKinds);

    function openPocketForm(defaults) {
        navigation.navigate('PocketForm', { defaults });
    }

    return (
        <StepPage isAnswered={setupQuery.data?.pockets.length > 0}>
            <QueryView query={setupQuery}>
                {({ pockets, suggestions }) => (
                    <>
                        {pockets.length > 0 && (
                            <ListCard>
                                {pockets.map((pocket) => (
                                    <PocketRow key={pocket.id} pocket={pocket} />
                                ))}
                            </ListCard>
                        )}
                        {suggestions.map(({ id, defaults, slip, slipCount }) => (
                            <SuggestionCard
                                key={id}
                                title={defaults.name}
                                detail={t(`pocketKinds.${defaults.kind}`)}
                                evidence={t('onboarding.slipCount', { count: slipCount })}
                                slip={slip}
                                onAdd={() => openPocketForm(defaults)}
                            />
                        ))}
                    </>
                )}
            </QueryView>
            {pocketKinds.map((kind) => (
                <Button
                    key={kind}
                    variant="secondary"
                    icon="add"
                    label={t(`onboarding.addPocket.${kind}`)}
                    onPress={() => openPocketForm({ kind, name: kind === 'cash' ? t('pocketKinds.cash') : '' })}
                />
            ))}
            <ScanStatus />
        </StepPage>
    );
};
