import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

const A4_SIZE_POINTS = { width: 595, height: 842 };
// iOS only. Android takes its margins from the @page rule of the HTML.
const MARGINS_POINTS = { top: 42, right: 42, bottom: 42, left: 42 };

export const printer = {
    /** Resolves to the bytes of an A4 PDF. */
    async renderPdf(html) {
        const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, margins: MARGINS_POINTS });
        const file = new File(uri);
        try {
            return await file.bytes();
        } finally {
            file.delete();
        }
    },
};
