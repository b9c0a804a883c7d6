import { create } from 'zustand';

const MESSAGE_DURATION_MS = 4000;

const usePhoneMessage = create(() => ({ message: null }));

/** Shows, over the app, what the real system would have done. */
export function showPhoneMessage(message) {
    usePhoneMessage.setState({ message });
    setTimeout(() => usePhoneMessage.setState({ message: null }), MESSAGE_DURATION_MS);
}

export const PhoneMessage = () => {
    const message = usePhoneMessage((state) => state.message);
    return message && <output className="phone-message">{message}</output>;
};
