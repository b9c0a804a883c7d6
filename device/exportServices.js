import { files } from './files';
import { printer } from './printer';

export function createExportServices() {
    return { files, printer };
}
