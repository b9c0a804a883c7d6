import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { AppText, Column, Icon, PrivateText, Row } from '../common';

/** One line of secondary text on a card. `isPrivate` is for free text that can contain an amount. */
export const CardNote = ({ icon, text, color = 'secondary', isPrivate = false }) => {
    const styles = useStyles();
    const NoteText = isPrivate ? PrivateText : AppText;

    return (
        <Row gap="sm" align="flex-start">
            <View style={styles.icon}>
                <Icon name={icon} size="sm" color={color} />
            </View>
            <Column fill>
                <NoteText variant="detail" color={color} numberOfLines={isPrivate ? 4 : undefined}>
                    {text}
                </NoteText>
            </Column>
        </Row>
    );
};

const useStyles = createStyles((theme) => ({ icon: { paddingTop: theme.sizes.border } }));
