import { selectActivePockets } from '../database/pocketQueries';

export function listActivePockets(services) {
    return services.database.read(selectActivePockets);
}
