import { SATANG_PER_BAHT } from '../../rules/money';
import { Amount, AppText, Column } from '../common';

// A longer amount does not fit a small phone at the hero size.
const MAX_HERO_SATANG = 1_000_000 * SATANG_PER_BAHT;

/** A labelled amount for a Page's `headerContent`. */
export const HeaderFigure = ({ label, satang, isHero = false, testID }) => (
    <Column>
        <AppText variant="label" color="onGradient">
            {label}
        </AppText>
        <Amount
            satang={satang}
            variant={isHero && Math.abs(satang) < MAX_HERO_SATANG ? 'hero' : 'h1'}
            color="onGradient"
            numberOfLines={1}
            adjustsFontSizeToFit
            testID={testID}
        />
    </Column>
);
