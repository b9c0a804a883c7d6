import { useTranslation } from 'react-i18next';
import { createStyles } from '../../hooks/useTheme';
import { RoundButton } from '../buttons';
import { Row } from '../common';
import { TextBox } from '../inputs';

export const QuestionInput = ({ text, isSending, onChangeText, onSend }) => {
    const { t } = useTranslation();
    const styles = useStyles();

    return (
        <Row gap="sm">
            <TextBox
                label={t('assistant.question')}
                placeholder={t('assistant.question')}
                value={text}
                readOnly={isSending}
                enterKeyHint="send"
                onChangeText={onChangeText}
                onSubmitEditing={onSend}
                style={styles.input}
            />
            <RoundButton
                icon="arrow-up"
                variant="filled"
                label={t('assistant.send')}
                disabled={isSending}
                onPress={onSend}
            />
        </Row>
    );
};

const useStyles = createStyles(() => ({ input: { flex: 1 } }));
