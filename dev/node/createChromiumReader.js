import { createReaderClient } from '../../reader/host/createReaderClient';
import { createChromiumPageOpener } from './createChromiumPageOpener';

/** The phone's reader page in a Playwright context. */
export function createChromiumReader(browserContext, platform = 'android') {
    return createReaderClient(createChromiumPageOpener(browserContext, 'readerPage.html', platform));
}
