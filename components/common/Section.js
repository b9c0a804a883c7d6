import { Button } from '../buttons/Button';
import { AppText } from './AppText';
import { Column } from './Column';
import { Row } from './Row';

/** A titled group of cards, with an optional text action beside the title. */
export const Section = ({ title, actionLabel, onAction, children }) => (
    <Column gap="sm">
        <Row>
            <Column fill>
                <AppText role="heading" aria-level={2} variant="h4">
                    {title}
                </AppText>
            </Column>
            {onAction && <Button variant="text" compact label={actionLabel} onPress={onAction} />}
        </Row>
        <Column gap="md">{children}</Column>
    </Column>
);
