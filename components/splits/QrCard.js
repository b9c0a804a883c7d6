import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAreAmountsHidden, useSetting } from '../../hooks/useSetting';
import { createStyles } from '../../hooks/useTheme';
import { AppError } from '../../rules/AppError';
import { decodeBase64 } from '../../utils/base64';
import { Card } from '../cards';
import { AppText, Column, Icon, Notice } from '../common';
import { ExportButton } from '../history';
import { QrImage } from './QrImage';

/** The QR that asks for `amountSatang`. It stays mounted under its cover, so that it can be shared while hidden. */
export const QrCard = ({ amountSatang }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const promptPayId = useSetting('promptPayId');
    const areAmountsHidden = useAreAmountsHidden();
    const imageRef = useRef(null);

    async function createImageFile() {
        const pngBase64 = await new Promise((resolve) => imageRef.current.toDataURL(resolve));
        if (!pngBase64) {
            throw new AppError('splits.errors.imageFailed', 'toDataURL() returned no data');
        }
        return { fileName: 'promptpay.png', mimeType: 'image/png', bytes: decodeBase64(pngBase64) };
    }

    if (!promptPayId) {
        return (
            <Notice
                icon="qr-code"
                message={t('splits.qr.missingId')}
                actionLabel={t('splits.qr.addId')}
                onAction={() => navigation.navigate('PromptPay')}
            />
        );
    }
    return (
        <Card>
            <View
                accessible
                role="img"
                aria-label={t(areAmountsHidden ? 'splits.qr.hidden' : 'splits.qr.label')}
                testID="split-qr"
                style={styles.frame}
            >
                <QrImage ref={imageRef} promptPayId={promptPayId} amountSatang={amountSatang} />
                {areAmountsHidden && (
                    <Column gap="md" align="center" style={[StyleSheet.absoluteFill, styles.cover]}>
                        <Icon name="eye-off-outline" size="dialog" />
                        <AppText variant="label" color="secondary" align="center">
                            {t('splits.qr.hidden')}
                        </AppText>
                    </Column>
                )}
            </View>
            <ExportButton label={t('splits.qr.share')} createFile={createImageFile} />
        </Card>
    );
};

const useStyles = createStyles((theme) => ({
    frame: {
        alignSelf: 'center',
        overflow: 'hidden',
        borderRadius: theme.radii.lg,
        borderWidth: theme.sizes.hairline,
        borderColor: theme.colors.skeleton,
    },
    cover: { justifyContent: 'center', padding: theme.spacing.xl, backgroundColor: theme.colors.tint },
}));
