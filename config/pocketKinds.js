/** The five pocket kinds in display order, each with its Ionicons name. Their labels are `pocketKinds.<kind>`. */
export const POCKET_KIND_ICONS = {
    bank: 'business',
    ewallet: 'phone-portrait',
    cash: 'cash',
    card: 'card',
    paylater: 'time',
};
