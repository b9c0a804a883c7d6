export { TransactionForm } from './TransactionForm';
