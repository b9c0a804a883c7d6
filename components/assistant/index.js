export { ChatPage } from './ChatPage';
export { ConsentPage } from './ConsentPage';
