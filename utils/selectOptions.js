import { POCKET_KIND_ICONS } from '../config/pocketKinds';

export function toPocketOption(t, pocket) {
    return {
        value: pocket.id,
        label: pocket.name,
        detail: t(`pocketKinds.${pocket.kind}`),
        icon: POCKET_KIND_ICONS[pocket.kind],
    };
}

export function toCategoryOption(t, category) {
    return { value: category.id, label: t(category.name), icon: category.icon };
}
