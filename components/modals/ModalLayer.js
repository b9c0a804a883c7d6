import { useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { removeModal, setModal } from '../../stores/modalStore';

/**
 * Renders `children` in ModalHost, above the navigator and beneath the lock screen, for as long as it is mounted.
 * The children are outside the screen's React context: pass them callbacks instead of calling useNavigation in them.
 */
export const ModalLayer = ({ placement, onClose, children }) => {
    const modalId = useId();

    useLayoutEffect(() => {
        setModal(modalId, { placement, onClose, content: children });
    }, [modalId, placement, onClose, children]);
    useLayoutEffect(() => () => removeModal(modalId), [modalId]);
    // A KeyboardAvoidingView ignores a keyboard that opened before it mounted, so that keyboard would cover the modal.
    useLayoutEffect(() => {
        Keyboard.dismiss();
    }, []);
    useBackButton(onClose);

    return null;
};
