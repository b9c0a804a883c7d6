import { createStyles } from '../../hooks/useTheme';
import { SlipPreview } from './SlipPreview';

const SLIP_ASPECT_RATIO = 4 / 5;

/** A small picture of a slip; a tap enlarges it. The key keeps a recycled list cell from showing the previous slip. */
export const SlipThumbnail = ({ slip }) => {
    const styles = useStyles();
    return <SlipPreview key={slip.id} slip={slip} compact style={styles.thumbnail} />;
};

const useStyles = createStyles((theme) => ({
    thumbnail: { width: theme.sizes.thumbnail, height: theme.sizes.thumbnail / SLIP_ASPECT_RATIO },
}));
