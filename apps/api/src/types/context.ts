import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config';
import type { ServerAdapters } from './adapters';

export type ServerContext = ServerAdapters & { config: Config; pool: Pool; logger: Logger };

export type Session = { id: string; userId: string; hasProfile: boolean };
