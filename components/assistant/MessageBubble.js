import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { PrivateText } from '../common';

export const MessageBubble = ({ text, isQuestion = false }) => {
    const styles = useStyles();

    return (
        <View style={[styles.bubble, isQuestion ? styles.question : styles.answer]}>
            <PrivateText selectable color={isQuestion ? 'onAccent' : 'text'}>
                {text}
            </PrivateText>
        </View>
    );
};

const useStyles = createStyles((theme) => ({
    bubble: {
        maxWidth: '85%',
        paddingHorizontal: theme.spacing.lg,
        paddingVertical: theme.spacing.md,
        borderRadius: theme.radii.xl,
    },
    question: { alignSelf: 'flex-end', borderBottomRightRadius: theme.radii.sm, backgroundColor: theme.colors.accent },
    answer: {
        ...theme.shadows.card,
        alignSelf: 'flex-start',
        borderBottomLeftRadius: theme.radii.sm,
        backgroundColor: theme.colors.card,
    },
}));
