import { links } from './intake/links';
import { shares } from './intake/shares';
import { speech } from './intake/speech';
import { widgets } from './intake/widgets';

export function createIntakeServices() {
    return { links, shares, speech, widgets };
}
