import { simulateSystemUi } from './appState';
import { chooseFiles } from './chooseFiles';

function downloadFile({ fileName, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
}

/** A page cannot write a PDF, so the stand-in's "PDF" is the HTML, which the share sheet saves ready to print. */
export const browserPrinter = {
    renderPdf: async (html) => new TextEncoder().encode(html),
};

/** The share sheet is a download, and the file picker is the browser's. */
export const browserFiles = {
    presentShareSheet(file) {
        const printablePage = { ...file, fileName: `${file.fileName}.html`, mimeType: 'text/html' };
        return simulateSystemUi(() => downloadFile(file.mimeType === 'application/pdf' ? printablePage : file));
    },

    async presentFilePicker() {
        const [file] = await simulateSystemUi(chooseFiles);
        return file ? { byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) } : null;
    },

    async clearTemporaryFiles() {},
};
