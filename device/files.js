import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

function getExportDirectory() {
    return new Directory(Paths.cache, 'exports');
}

export const files = {
    async presentShareSheet({ fileName, mimeType, bytes }) {
        const file = new File(getExportDirectory(), fileName);
        file.create({ intermediates: true, overwrite: true });
        file.write(bytes);
        await shareAsync(file.uri, { mimeType });
        // iOS resolves after the receiver has finished. Android does not, so its file waits for clearTemporaryFiles.
        if (Platform.OS === 'ios' && file.exists) file.delete();
    },

    /** Resolves to `{ byteCount, readBytes }`, so that an oversized file can be refused unread, or null on cancel. */
    async presentFilePicker() {
        const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
        return canceled ? null : { byteCount: file.size, readBytes: () => file.bytes() };
    },

    async clearTemporaryFiles({ minimumAgeMs = 0 } = {}) {
        const directory = getExportDirectory();
        if (!directory.exists) return;
        for (const file of directory.list()) {
            if (Math.abs(Date.now() - file.lastModified) >= minimumAgeMs) file.delete();
        }
    },
};
