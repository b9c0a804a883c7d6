export { BusinessReport } from './BusinessReport';
export { NoBusinessPocket } from './NoBusinessPocket';
