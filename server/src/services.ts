import type { Logger } from 'pino';
import type { Database } from './database/open-database.ts';

/** The dependencies of the routes. */
export type Services = { database: Database; logger: Logger };
