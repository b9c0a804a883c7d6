import { createEmitter } from '../../utils/createEmitter';

const linkEmitter = createEmitter();

export const links = { subscribe: linkEmitter.subscribe };

/** Delivers `url` as the system does when a widget, notification or automation opens the app. */
export const openLink = linkEmitter.emit;
