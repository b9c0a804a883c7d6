export { ConfirmationDialog } from './ConfirmationDialog';
export { ModalHost } from './ModalHost';
export { ModalLayer } from './ModalLayer';
export { OptionSheet } from './OptionSheet';
export { Sheet } from './Sheet';
