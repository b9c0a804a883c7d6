export { PickSlipsButton } from './PickSlipsButton';
export { ScanStatus } from './ScanStatus';
export { SlipImage } from './SlipImage';
export { SlipThumbnail } from './SlipThumbnail';
