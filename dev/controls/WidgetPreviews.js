import { createLink } from '../../rules/links';
import { getCurrentEntry } from '../../rules/widgets';
import { openLink } from '../standIns/links';
import { usePhoneState } from '../standIns/phoneState';
import { useWidgetState } from '../standIns/widgets';
import './widgets.css';

const LinkButton = ({ action, ...buttonProps }) => (
    <button onClick={() => openLink(createLink(action))} {...buttonProps} />
);

const Figures = ({ labels, entry }) => (
    <LinkButton action="home" className="widget-figures">
        <span>{labels.title}</span>
        <strong>{entry.leftText}</strong>
        <b>{entry.dailyText}</b>
        <small>{entry.statusText}</small>
    </LinkButton>
);

const PremiumContent = ({ labels, entry, bills }) => {
    if (!entry.isPremium) return <LinkButton action="premium">{labels.premium}</LinkButton>;
    return (
        <>
            <Figures labels={labels} entry={entry} />
            <div className="widget-actions">
                <LinkButton action="add">{labels.add}</LinkButton>
                <LinkButton action="scan">{labels.scan}</LinkButton>
            </div>
            {bills.map((bill, index) => (
                <LinkButton key={index} action="bills" className="widget-bill">
                    {bill.title} <b>{bill.amountText}</b>
                </LinkButton>
            ))}
        </>
    );
};

/** Draws the stored timeline as the phone's widgets do: by the clock, without asking the app. */
export const WidgetPreviews = ({ services }) => {
    const timeline = useWidgetState((state) => state.timeline);
    usePhoneState((state) => state.clockOffsetMs);
    if (!timeline) return <p>The app has not published any widget data.</p>;

    const content = { labels: timeline.labels, entry: getCurrentEntry(timeline, services.clock.now()) };
    return (
        <div className="widgets">
            <div role="group" aria-label="Small widget" className="widget">
                <Figures {...content} />
            </div>
            <div role="group" aria-label="Lock screen and control centre" className="widget widget-lock-screen">
                <Figures {...content} />
                <div className="widget-actions">
                    <LinkButton action="add">{content.labels.add}</LinkButton>
                </div>
            </div>
            <div role="group" aria-label="Medium widget" className="widget widget-wide">
                <PremiumContent {...content} bills={[]} />
            </div>
            <div role="group" aria-label="Large widget" className="widget widget-wide">
                <PremiumContent {...content} bills={content.entry.bills} />
            </div>
        </div>
    );
};
