import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { countRemainingQuestions } from '../../services/assistantService';
import { useAppStore } from '../../stores/appStore';
import { sendQuestion } from '../../stores/assistantStore';
import { RoundButton } from '../buttons';
import { EmptyState, Page } from '../common';
import { ChatNotice } from './ChatNotice';
import { ConsentSheet } from './ConsentSheet';
import { Conversation } from './Conversation';
import { QuestionInput } from './QuestionInput';

export const ChatPage = () => {
    const { t } = useTranslation();
    const { assistant } = useServices();
    const remainingCount = useAppStore((state) => countRemainingQuestions(state.services));
    const [text, setText] = useState('');
    const [error, setError] = useState(null);
    const [isConsentOpen, setIsConsentOpen] = useState(false);

    // The text stays in the field until it is answered, so that a failed question can be sent again.
    const sendAction = useAction(
        (services, question) => {
            setText(question);
            setError(null);
            return sendQuestion(services, question);
        },
        { onSuccess: () => setText(''), onError: setError },
    );

    return (
        <Page
            title={t('menu.Assistant.title')}
            subtitle={
                remainingCount === null ? t('assistant.unlimited') : t('assistant.remaining', { count: remainingCount })
            }
            actions={
                <RoundButton
                    icon="shield-checkmark-outline"
                    variant="header"
                    label={t('assistant.consent.review')}
                    onPress={() => setIsConsentOpen(true)}
                />
            }
            scrollable={false}
            footer={
                assistant && (
                    <>
                        <ChatNotice isSending={sendAction.isRunning} isQuotaUsed={remainingCount === 0} error={error} />
                        <QuestionInput
                            text={text}
                            isSending={sendAction.isRunning}
                            onChangeText={setText}
                            onSend={() => sendAction.run(text)}
                        />
                    </>
                )
            }
        >
            {assistant ? (
                <Conversation onAsk={sendAction.run} />
            ) : (
                <EmptyState icon="chatbubbles-outline" title={t('assistant.errors.unavailable')} />
            )}
            {isConsentOpen && <ConsentSheet onClose={() => setIsConsentOpen(false)} />}
        </Page>
    );
};
