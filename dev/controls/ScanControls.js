export const ScanControls = () => null;
