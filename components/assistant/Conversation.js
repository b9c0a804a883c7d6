import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { useAssistantStore } from '../../stores/assistantStore';
import { Button } from '../buttons';
import { EmptyState } from '../common';
import { MessageBubble } from './MessageBubble';

const EXAMPLE_TOPICS = ['budget', 'spending', 'sales'];

/** The questions and answers so far, or example questions for `onAsk` before the first one. */
export const Conversation = ({ onAsk }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const scrollViewRef = useRef(null);
    const exchanges = useAssistantStore((state) => state.exchanges);
    const exampleQuestions = EXAMPLE_TOPICS.map((topic) => t(`assistant.examples.${topic}`));

    return (
        <ScrollView
            ref={scrollViewRef}
            aria-live="polite"
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        >
            {exchanges.length === 0 && (
                <EmptyState
                    icon="chatbubbles-outline"
                    title={t('assistant.empty.title')}
                    message={t('assistant.empty.message')}
                >
                    {exampleQuestions.map((question) => (
                        <Button
                            key={question}
                            variant="secondary"
                            compact
                            label={question}
                            onPress={() => onAsk(question)}
                        />
                    ))}
                </EmptyState>
            )}
            {exchanges.map(({ question, answer }, index) => (
                <Fragment key={index}>
                    <MessageBubble isQuestion text={question} />
                    <MessageBubble text={answer} />
                </Fragment>
            ))}
        </ScrollView>
    );
};

const useStyles = createStyles((theme) => ({
    content: { flexGrow: 1, gap: theme.spacing.md, padding: theme.spacing.lg },
}));
