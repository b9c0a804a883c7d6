import { createStyles } from '../../hooks/useTheme';
import { SlipPreview } from './SlipPreview';

/** A whole slip at the width of its parent; a tap enlarges it. `slip` is a row of the slips table. */
export const SlipImage = ({ slip }) => {
    const styles = useStyles();
    return <SlipPreview key={slip.id} slip={slip} style={styles.image} />;
};

const useStyles = createStyles((theme) => ({
    image: { width: '100%', height: theme.sizes.chart },
}));
