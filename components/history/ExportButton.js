import { useExport } from '../../hooks/useExport';
import { Button } from '../buttons';
import { Column } from '../common';
import { ExportProgress } from './ExportProgress';

/** A Button that shares the file of `createFile(services, input, onProgress)` and shows its progress. */
export const ExportButton = ({ createFile, input, ...buttonProps }) => {
    const { run, isRunning, fraction } = useExport(createFile);

    return (
        <Column gap="xs">
            <Button icon="share-outline" {...buttonProps} isBusy={isRunning} onPress={() => run(input)} />
            <ExportProgress fraction={fraction} />
        </Column>
    );
};
