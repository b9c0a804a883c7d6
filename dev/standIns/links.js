import { createLaunchChannel } from './createLaunchChannel';

const linkChannel = createLaunchChannel();

export const links = { subscribe: linkChannel.subscribe };

/** Delivers `url` as the system does when a widget, notification or automation opens the app. */
export const openLink = linkChannel.send;
