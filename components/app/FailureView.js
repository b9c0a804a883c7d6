import { StatusBar } from 'expo-status-bar';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStyles } from '../../hooks/useTheme';
import { ErrorState } from '../common';

/** A full-screen ErrorState for failures that leave no Page to show it in. */
export const FailureView = (errorStateProps) => {
    const styles = useStyles();

    return (
        <SafeAreaView style={styles.screen}>
            <StatusBar style="auto" />
            <ScrollView contentContainerStyle={styles.content}>
                <ErrorState {...errorStateProps} />
            </ScrollView>
        </SafeAreaView>
    );
};

const useStyles = createStyles((theme) => ({
    screen: { flex: 1, backgroundColor: theme.colors.page },
    content: { flexGrow: 1, padding: theme.spacing.lg },
}));
