import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { useModalStore } from '../../stores/modalStore';

/** Draws the open modals over `children`. Only the topmost layer is reachable by touch or by a screen reader. */
export const ModalHost = ({ children }) => {
    const styles = useStyles();
    const modalEntries = Object.entries(useModalStore((state) => state.modalsById));
    const topModalId = modalEntries.at(-1)?.[0];
    const hasModal = topModalId !== undefined;

    return (
        <>
            {/* A flattened view would reparent the navigator's native views whenever aria-hidden changes. */}
            <View collapsable={false} style={styles.background} aria-hidden={hasModal} inert={hasModal}>
                {children}
            </View>
            {modalEntries.map(([modalId, { placement, onClose, content }]) => (
                <KeyboardAvoidingView
                    key={modalId}
                    behavior="padding"
                    aria-hidden={modalId !== topModalId}
                    inert={modalId !== topModalId}
                    onAccessibilityEscape={onClose}
                    style={[StyleSheet.absoluteFill, styles.scrim, styles[placement]]}
                >
                    <Pressable
                        accessible={false}
                        tabIndex={-1}
                        style={StyleSheet.absoluteFill}
                        onPress={() => onClose()}
                    />
                    {content}
                </KeyboardAvoidingView>
            ))}
        </>
    );
};

const useStyles = createStyles((theme) => ({
    background: { flex: 1 },
    scrim: { backgroundColor: theme.colors.scrim },
    center: { alignItems: 'center', justifyContent: 'center' },
    bottom: { alignItems: 'center', justifyContent: 'flex-end' },
}));
