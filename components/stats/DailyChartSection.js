import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { Card } from '../cards';
import { Section } from '../common';
import { BarChart } from './BarChart';

/** One bar for each of `days`, showing its flow total `totalName`. `color` is a key of theme.colors. */
export const DailyChartSection = ({ title, days, totalName, color }) => {
    const { colors } = useTheme();
    const { formatShortDate } = useFormatters();

    return (
        <Section title={title}>
            <Card>
                <BarChart
                    label={title}
                    groups={days.map((day) => [day[totalName]])}
                    seriesColors={[colors[color]]}
                    axisLabels={[days[0].date, days.at(-1).date].map(formatShortDate)}
                />
            </Card>
        </Section>
    );
};
