import QRCode from 'react-native-qrcode-svg';
import Svg, { G, Rect, Text } from 'react-native-svg';
import { useFormatters } from '../../hooks/useFormatters';
import { useAreAmountsHidden } from '../../hooks/useSetting';
import { useTheme } from '../../hooks/useTheme';
import { buildPromptPayPayload, formatPromptPayId } from '../../rules/promptPay';

// The geometry of the shared image, which is the same on every phone.
const IMAGE = { width: 264, height: 340 };
const BANNER = { height: 44, baseline: 29, fontSize: 18 };
const QR = { x: 12, y: 46, size: 240, quietZone: 24 };
const AMOUNT = { baseline: 300, fontSize: 24 };
const ACCOUNT = { baseline: 324, fontSize: 14 };
const TEXT_PROPS = { x: IMAGE.width / 2, textAnchor: 'middle', fontFamily: 'sans-serif' };

/** The PromptPay request as one SVG, whose `ref` can export it. Hiding amounts omits the amount's text. */
export const QrImage = ({ ref, promptPayId, amountSatang }) => {
    const { colors } = useTheme();
    const { formatAmount } = useFormatters();
    const areAmountsHidden = useAreAmountsHidden();

    return (
        <Svg ref={ref} {...IMAGE}>
            <Rect {...IMAGE} fill={colors.qrPaper} />
            <Rect width={IMAGE.width} height={BANNER.height} fill={colors.gradientTop} />
            <Text
                {...TEXT_PROPS}
                y={BANNER.baseline}
                fontSize={BANNER.fontSize}
                fontWeight="bold"
                fill={colors.onGradient}
            >
                PromptPay
            </Text>
            <G transform={`translate(${QR.x} ${QR.y})`}>
                <QRCode
                    value={buildPromptPayPayload(promptPayId, amountSatang)}
                    size={QR.size}
                    quietZone={QR.quietZone}
                    color={colors.qrInk}
                    backgroundColor={colors.qrPaper}
                />
            </G>
            {!areAmountsHidden && (
                <Text
                    {...TEXT_PROPS}
                    y={AMOUNT.baseline}
                    fontSize={AMOUNT.fontSize}
                    fontWeight="bold"
                    fill={colors.qrInk}
                >
                    {formatAmount(amountSatang)}
                </Text>
            )}
            <Text
                {...TEXT_PROPS}
                y={areAmountsHidden ? AMOUNT.baseline : ACCOUNT.baseline}
                fontSize={ACCOUNT.fontSize}
                fill={colors.qrInk}
            >
                {formatPromptPayId(promptPayId)}
            </Text>
        </Svg>
    );
};
