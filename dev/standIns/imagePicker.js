import { simulateSystemUi } from './appState';

function chooseImageFiles() {
    return new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), {
            type: 'file',
            accept: 'image/*',
            multiple: true,
        });
        input.addEventListener('change', () => resolve([...input.files]));
        input.addEventListener('cancel', () => resolve([]));
        input.click();
    });
}

export const imagePicker = {
    async presentPicker() {
        const files = await simulateSystemUi(chooseImageFiles);
        return files.map((file) => URL.createObjectURL(file));
    },
};
