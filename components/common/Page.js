import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useContext, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollViewRefContext } from '../../hooks/useScrollIntoView';
import { createStyles } from '../../hooks/useTheme';
import { PageHeader } from './PageHeader';
import { Toast } from './Toast';

/**
 * The frame of every screen: gradient header, scrolling body and an optional pinned `footer`.
 * Header props: title, subtitle, onAdd, actions, headerContent, and onBack to replace the default.
 * Pass `scrollable={false}` when the child is a list that scrolls by itself.
 */
export const Page = ({ headerContent, footer, scrollable = true, children, ...headerProps }) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const navigation = useNavigation();
    const route = useRoute();
    const isFocused = useIsFocused();
    const scrollViewRef = useRef(null);
    const isTab = useContext(BottomTabBarHeightContext) !== undefined;
    const isFirstRoute = useNavigationState((state) => state.routes[0].key === route.key);
    const goBack = isTab || isFirstRoute ? undefined : () => navigation.goBack();

    return (
        <KeyboardAvoidingView behavior="padding" inert={!isFocused} style={styles.page}>
            <PageHeader onBack={goBack} {...headerProps}>
                {headerContent}
            </PageHeader>
            <View style={styles.body}>
                {scrollable ? (
                    <ScrollView
                        ref={scrollViewRef}
                        contentContainerStyle={styles.content}
                        keyboardShouldPersistTaps="handled"
                        tabIndex={0}
                    >
                        <ScrollViewRefContext value={scrollViewRef}>{children}</ScrollViewRefContext>
                    </ScrollView>
                ) : (
                    children
                )}
                <Toast />
            </View>
            <View style={[footer && styles.footerSurface, { paddingBottom: isTab ? 0 : insets.bottom }]}>
                {footer && <View style={[styles.footer, isTab && styles.footerAboveTabs]}>{footer}</View>}
            </View>
        </KeyboardAvoidingView>
    );
};

const useStyles = createStyles((theme) => ({
    page: { flex: 1, backgroundColor: theme.colors.page },
    body: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: theme.sizes.contentMaxWidth },
    content: { flexGrow: 1, gap: theme.spacing.lg, padding: theme.spacing.lg, paddingBottom: theme.spacing.xxxl },
    footerSurface: {
        backgroundColor: theme.colors.card,
        borderTopColor: theme.colors.divider,
        borderTopWidth: theme.sizes.hairline,
    },
    footer: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.md },
    footerAboveTabs: { paddingBottom: theme.spacing.xxxl },
}));
