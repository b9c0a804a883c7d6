import { Children, Fragment } from 'react';
import { createStyles } from '../../hooks/useTheme';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between each two. */
export const ListCard = ({ children, ...cardProps }) => {
    const styles = useStyles();

    return (
        <Card style={styles.card} {...cardProps}>
            {Children.toArray(children).map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <Divider />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
};

const useStyles = createStyles((theme) => ({ card: { gap: 0, paddingVertical: theme.spacing.xs } }));
