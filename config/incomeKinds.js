/** The income kinds in display order, each with its Ionicons name. Their labels are `income.kinds.<kind>`. */
export const INCOME_KIND_ICONS = { salary: 'briefcase', recurring: 'repeat', shopSales: 'storefront' };
