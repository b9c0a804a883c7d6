/** Opens the browser's file dialog and resolves to the chosen files. `inputProps` are those of a file input. */
export function chooseFiles(inputProps) {
    return new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file', ...inputProps });
        input.addEventListener('change', () => resolve([...input.files]));
        input.addEventListener('cancel', () => resolve([]));
        input.click();
    });
}
