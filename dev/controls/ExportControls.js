export const ExportControls = () => null;
