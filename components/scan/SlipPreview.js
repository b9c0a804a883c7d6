import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useQuery } from '../../hooks/useQuery';
import { useAreAmountsHidden } from '../../hooks/useSetting';
import { createStyles } from '../../hooks/useTheme';
import { getSlipImageUri } from '../../services/slipImageService';
import { Touchable } from '../buttons';
import { SlipPlaceholder } from './SlipPlaceholder';
import { SlipViewer } from './SlipViewer';

/** The only component that draws a slip's pixels, so that hiding amounts covers them everywhere. `style` sizes it. */
export const SlipPreview = ({ slip, compact = false, style }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const isHidden = useAreAmountsHidden();
    const { data: uri, isLoading } = useQuery(getSlipImageUri, { assetId: slip.assetId, fileName: slip.fileName });
    const [failedUri, setFailedUri] = useState(null);
    const [isEnlarged, setIsEnlarged] = useState(false);
    const frameStyle = [styles.frame, style];

    if (isHidden) return <SlipPlaceholder reason="hidden" compact={compact} style={frameStyle} />;
    if (isLoading) return <View style={frameStyle} />;
    if (!uri || uri === failedUri) return <SlipPlaceholder reason="missing" compact={compact} style={frameStyle} />;

    // The default cache policy would write a copy of the slip to disk.
    const renderImage = (contentFit) => (
        <View style={styles.image}>
            <Image
                source={{ uri }}
                accessibilityLabel={t('slipImage.title')}
                cachePolicy="memory"
                contentFit={contentFit}
                onError={() => setFailedUri(uri)}
                style={styles.image}
            />
        </View>
    );

    return (
        <>
            <Touchable label={t('slipImage.enlarge')} onPress={() => setIsEnlarged(true)} style={frameStyle}>
                {renderImage(compact ? 'cover' : 'contain')}
            </Touchable>
            {isEnlarged && <SlipViewer onClose={() => setIsEnlarged(false)}>{renderImage('contain')}</SlipViewer>}
        </>
    );
};

const useStyles = createStyles((theme) => ({
    frame: {
        overflow: 'hidden',
        borderRadius: theme.radii.md,
        borderWidth: theme.sizes.hairline,
        borderColor: theme.colors.skeleton,
        backgroundColor: theme.colors.tint,
    },
    // Without pointer events, a swipe that starts on the image reaches the card around it.
    image: { flex: 1, pointerEvents: 'none' },
}));
