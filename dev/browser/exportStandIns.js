import { browserBackupStore } from '../standIns/browserBackupStore';
import { browserFiles, browserPrinter } from '../standIns/browserFiles';

export const exportStandIns = {
    services: { files: browserFiles, printer: browserPrinter, backupStore: browserBackupStore },
    testHooks: {},
};
