import { useEffect } from 'react';
import { setAppState } from '../standIns/appState';
import { clearPhotoLibrary, savePhoto, usePhotoPermission } from '../standIns/photoLibrary';
import { ControlGroup, StateSelect } from './ControlGroup';
import { showPhoneMessage } from './PhoneMessage';
import { SampleSlipControls } from './SampleSlipControls';

const ACCESS_LABELS = { granted: 'all photos', limited: 'selected photos', denied: 'denied' };

async function saveFiles(files) {
    for (const file of files) {
        await savePhoto(file);
    }
    showPhoneMessage(`Saved to the photo library: ${files.length === 1 ? files[0].name : `${files.length} photos`}`);
}

function handleFileChoice(event) {
    saveFiles([...event.target.files]);
    // Without this, choosing the same file again fires no change event.
    event.target.value = '';
}

/** A file input handles the files that are dropped on it; every other part of the page is the photo library. */
function handleFileDrag(event) {
    if (event.target.type === 'file' || !event.dataTransfer.types.includes('Files')) return;
    event.preventDefault();
    if (event.type === 'drop') saveFiles([...event.dataTransfer.files]);
}

async function emptyLibrary() {
    await clearPhotoLibrary();
    showPhoneMessage('The photo library is empty.');
    setAppState('active');
}

export const PhotoControls = ({ services }) => {
    useEffect(() => {
        const eventTypes = ['dragover', 'drop'];
        eventTypes.forEach((type) => window.addEventListener(type, handleFileDrag));
        return () => eventTypes.forEach((type) => window.removeEventListener(type, handleFileDrag));
    }, []);

    return (
        <>
            <ControlGroup title="Photo library">
                <p>Drop images anywhere on this page to save them as new photos.</p>
                <label>
                    Add photos
                    <input type="file" accept="image/*" multiple onChange={handleFileChoice} />
                </label>
                <StateSelect
                    label="Photo access"
                    store={usePhotoPermission}
                    stateKey="access"
                    labelsByValue={{ ...ACCESS_LABELS, undetermined: 'not asked yet' }}
                    onChange={() => setAppState('active')}
                />
                <StateSelect
                    label="Answer when asked"
                    store={usePhotoPermission}
                    stateKey="promptAnswer"
                    labelsByValue={ACCESS_LABELS}
                />
                <button onClick={emptyLibrary}>Empty the library</button>
            </ControlGroup>
            <SampleSlipControls services={services} />
        </>
    );
};
