import { createReaderClient } from '../../reader/host/createReaderClient';
import { useScanStore } from '../../stores/scanStore';
import { renderSvg } from '../samples/renderSvg';
import { createSampleSlipSvg } from '../samples/slipSvg';
import { fetchBlob, toDataUri } from '../standIns/blobs';
import { clock } from '../standIns/clock';
import { imagePicker } from '../standIns/imagePicker';
import { images } from '../standIns/images';
import { clearPhotoLibrary, photoLibrary, removePhoto, savePhoto } from '../standIns/photoLibrary';
import { openWorkerPage } from './openWorkerPage';

export const scanStandIns = {
    services: { imagePicker, images, photoLibrary, reader: createReaderClient(openWorkerPage) },
    testHooks: {
        /** Resolves to the data URI of a slip with the `fields` of createSampleSlipSvg, paid now by default. */
        drawSampleSlip: async (fields) =>
            toDataUri(await renderSvg(createSampleSlipSvg({ occurredAt: clock.now(), ...fields }))),
        /** Resolves to the new photo's asset id. `fields` are those of a createPhotoCatalog record. */
        addPhoto: async (uri, fields) => savePhoto(await fetchBlob(uri), fields),
        removePhoto,
        clearPhotoLibrary,
        isScanning: () => useScanStore.getState().isScanning,
    },
};
