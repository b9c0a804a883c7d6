import { createStyles } from '../../hooks/useTheme';
import { Icon } from '../common/Icon';
import { Touchable } from './Touchable';

/** A round checkbox; `label` is its accessible name. */
export const TickButton = ({ isChecked, ...touchableProps }) => {
    const styles = useStyles();

    return (
        <Touchable role="checkbox" aria-checked={isChecked} style={styles.button} {...touchableProps}>
            <Icon
                name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                size="xl"
                color={isChecked ? 'green' : 'outline'}
            />
        </Touchable>
    );
};

const useStyles = createStyles(() => ({ button: { alignItems: 'center' } }));
