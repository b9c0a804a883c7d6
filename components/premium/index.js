export { PremiumGate } from './PremiumGate';
export { PremiumStatusNotice } from './PremiumStatusNotice';
export { PurchaseButtons } from './PurchaseButtons';
