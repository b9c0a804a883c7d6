import { Amount, AppText, Column, Row } from '../common';

/** One line of the left-to-spend calculation. `isTotal` marks the result of the lines above it. */
export const BreakdownLine = ({ label, detail, satang, isTotal = false }) => (
    <Row testID="breakdown-line" align="flex-start">
        <Column fill>
            <AppText weight={isTotal ? 'bold' : 'regular'}>{label}</AppText>
            {Boolean(detail) && (
                <AppText variant="detail" color="secondary">
                    {detail}
                </AppText>
            )}
        </Column>
        <Amount satang={satang} weight={isTotal ? 'bold' : 'regular'} />
    </Row>
);
