import { ChatPage, ConsentPage } from '../components/assistant';
import { useSetting } from '../hooks/useSetting';

export default function AssistantScreen() {
    const aiConsent = useSetting('aiConsent');
    return aiConsent ? <ChatPage /> : <ConsentPage />;
}
