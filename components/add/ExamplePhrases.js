import { useTranslation } from 'react-i18next';
import { Chip } from '../buttons';
import { AppText, Column, Row } from '../common';

export const ExamplePhrases = ({ onChoose }) => {
    const { t } = useTranslation();

    return (
        <Column gap="xs">
            <AppText variant="detail" color="secondary">
                {t('add.tryExample')}
            </AppText>
            <Row wrap gap="xs">
                {t('add.examples', { returnObjects: true }).map((example) => (
                    <Chip key={example} label={example} onPress={() => onChoose(example)} />
                ))}
            </Row>
        </Column>
    );
};
