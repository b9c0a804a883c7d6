import Svg, { Path } from 'react-native-svg';
import { LOGO_PATH } from '../../config/logo';
import { useTheme } from '../../hooks/useTheme';

/** The logo for use on the gradient. `size` is a key of theme.sizes. */
export const Logo = ({ size }) => {
    const { colors, sizes } = useTheme();

    return (
        <Svg width={sizes[size]} height={sizes[size]} viewBox="0 0 100 100" aria-hidden>
            <Path d={LOGO_PATH} fill={colors.onGradient} fillRule="evenodd" />
        </Svg>
    );
};
