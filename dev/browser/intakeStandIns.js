import { links, openLink } from '../standIns/links';
import { shareImages, shares, shareText } from '../standIns/shares';
import { speech } from '../standIns/speech';
import { useWidgetState, widgets } from '../standIns/widgets';

export const intakeStandIns = {
    services: { links, shares, speech, widgets },
    testHooks: { openLink, shareImages, shareText, getWidgetTimeline: () => useWidgetState.getState().timeline },
};
