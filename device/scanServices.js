import { createImages } from './scan/createImages';
import { createWebViewReader } from './scan/createWebViewReader';
import { imagePicker } from './scan/imagePicker';
import { photoLibrary } from './scan/photoLibrary';

export function createScanServices() {
    return { imagePicker, images: createImages(), photoLibrary, ...createWebViewReader() };
}
