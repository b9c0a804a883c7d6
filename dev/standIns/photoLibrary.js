import { clear, createStore, del, get, set, values } from 'idb-keyval';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createEmitter } from '../../utils/createEmitter';
import { showPhoneMessage } from '../controls/PhoneMessage';
import { renderSvg } from '../samples/renderSvg';
import { createSamplePhotos } from '../samples/samplePhotos';
import { simulateSystemUi } from './appState';
import { clock } from './clock';
import { createPhotoCatalog } from './createPhotoCatalog';
import { usePhoneState } from './phoneState';

/** `promptAnswer` is what the user answers when the app asks for access. */
export const usePhotoPermission = create(
    persist(() => ({ access: 'granted', promptAnswer: 'granted' }), { name: 'slipjai.dev.photos' }),
);

const photoStore = createStore('slipjai.dev.photos', 'photos');
const changeEmitter = createEmitter();
let sampleSeeding = null;

/** Saves `blob` as a photo, now unless `fields.savedAt` says otherwise. Resolves to its asset id. */
export async function savePhoto(blob, fields) {
    const photo = { assetId: crypto.randomUUID(), savedAt: clock.now(), fileName: blob.name, ...fields };
    // A File stays linked to the file on disk, so its bytes are copied.
    await set(photo.assetId, { ...photo, blob: new Blob([await blob.arrayBuffer()], { type: blob.type }) }, photoStore);
    changeEmitter.emit();
    return photo.assetId;
}

export async function removePhoto(assetId) {
    await del(assetId, photoStore);
    changeEmitter.emit();
}

export async function clearPhotoLibrary() {
    usePhoneState.setState({ hasSamplePhotos: false });
    await sampleSeeding;
    await clear(photoStore);
    changeEmitter.emit();
}

async function seedSamplePhotos() {
    if (!usePhoneState.getState().hasSamplePhotos) return;
    if ((await values(photoStore)).some((photo) => photo.isSample)) return;

    for (const { svg, ...fields } of createSamplePhotos(clock.now())) {
        await savePhoto(await renderSvg(svg), { ...fields, isSample: true });
    }
}

async function loadPhotos() {
    sampleSeeding ??= seedSamplePhotos();
    await sampleSeeding;
    return values(photoStore);
}

async function getAccess() {
    return usePhotoPermission.getState().access;
}

async function allowAllPhotos() {
    for (const photo of await loadPhotos()) {
        await set(photo.assetId, { ...photo, isAllowed: true }, photoStore);
    }
    showPhoneMessage('The photos that are in the library now were allowed.');
    changeEmitter.emit();
}

function answerAccessPrompt() {
    const { access, promptAnswer } = usePhotoPermission.getState();
    if (access === 'undetermined') usePhotoPermission.setState({ access: promptAnswer });
    return getAccess();
}

export const photoCatalog = createPhotoCatalog({
    loadPhotos,
    getAccess,
    loadPhoto: (assetId) => get(assetId, photoStore),
});

export const photoLibrary = {
    getAccess,
    requestAccess: () => simulateSystemUi(answerAccessPrompt),
    presentLimitedPicker: () => simulateSystemUi(allowAllPhotos),
    listAlbums: photoCatalog.listAlbums,
    listPhotos: photoCatalog.listPhotos,
    subscribe: changeEmitter.subscribe,
};
