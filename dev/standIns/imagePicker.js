import { simulateSystemUi } from './appState';
import { chooseFiles } from './chooseFiles';

export const imagePicker = {
    async presentPicker() {
        const files = await simulateSystemUi(() => chooseFiles({ accept: 'image/*', multiple: true }));
        return files.map((file) => URL.createObjectURL(file));
    },
};
