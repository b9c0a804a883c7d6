export const TAX_TAG_ICONS = { fund: 'trending-up', lifeIns: 'umbrella', healthIns: 'medkit', donation: 'heart' };
