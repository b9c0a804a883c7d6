import { createLaunchChannel } from './createLaunchChannel';

const shareChannel = createLaunchChannel();

export const shares = {
    subscribe: (listener, onError) => shareChannel.subscribe((share) => listener(share).catch(onError)),
    // The browser keeps no shared files outside the app.
    clear: async () => {},
};

/** Resolves once the app has queued the images, which it then imports as soon as it is unlocked. */
export function shareImages(uris) {
    return shareChannel.send({ uris });
}

export function shareText(text) {
    return shareChannel.send({ text });
}
