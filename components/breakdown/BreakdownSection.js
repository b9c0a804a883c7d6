import { Card, Divider } from '../cards';
import { Section } from '../common';
import { BreakdownLine } from './BreakdownLine';

/** `lines` and the optional `total` hold BreakdownLine's props. Nothing renders without lines. */
export const BreakdownSection = ({ title, lines, total }) => {
    if (lines.length === 0) return null;
    return (
        <Section title={title}>
            <Card>
                {lines.map(({ id, ...line }) => (
                    <BreakdownLine key={id} {...line} />
                ))}
                {total && <Divider />}
                {total && <BreakdownLine isTotal {...total} />}
            </Card>
        </Section>
    );
};
