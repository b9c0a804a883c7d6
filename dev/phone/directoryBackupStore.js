import { File, Paths } from 'expo-file-system';

function getBackupFile(fileName = 'latest.slipjai') {
    return new File(Paths.document, 'backups', fileName);
}

/** A BackupStore in a local directory, for a development build. */
export const directoryBackupStore = {
    /** Writes a separate file first, so that an interrupted write leaves the previous backup intact. */
    async put(bytes) {
        const partialFile = getBackupFile('latest.partial');
        partialFile.create({ intermediates: true, overwrite: true });
        partialFile.write(bytes);
        await partialFile.move(getBackupFile(), { overwrite: true });
    },

    async get() {
        const file = getBackupFile();
        return file.exists ? file.bytes() : null;
    },
};
