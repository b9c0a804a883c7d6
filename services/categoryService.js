import { selectCategories } from '../database/categoryQueries';

export function listCategories(services) {
    return services.database.read(selectCategories);
}
