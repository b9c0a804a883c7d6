import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getPocketGroup } from '../../rules/pockets';
import { Button } from '../buttons';
import { ListCard } from '../cards';
import { EmptyState, Section } from '../common';
import { PocketRow } from './PocketRow';

const GROUP_NAMES = ['spending', 'savings', 'business'];

export const PocketList = ({ pockets }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const listGroupPockets = (groupName) => pockets.filter((pocket) => getPocketGroup(pocket) === groupName);

    if (pockets.length === 0) {
        return (
            <EmptyState icon="wallet-outline" title={t('pockets.empty.title')} message={t('pockets.empty.message')}>
                <Button icon="add" label={t('common.newPocket')} onPress={() => navigation.navigate('PocketForm')} />
            </EmptyState>
        );
    }
    return GROUP_NAMES.filter((groupName) => listGroupPockets(groupName).length > 0).map((groupName) => (
        <Section key={groupName} title={t(`pockets.groups.${groupName}`)}>
            <ListCard>
                {listGroupPockets(groupName).map((pocket) => (
                    <PocketRow key={pocket.id} pocket={pocket} />
                ))}
            </ListCard>
        </Section>
    ));
};
