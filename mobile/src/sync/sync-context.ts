import type { Replica } from '../database/replica.ts';
import type { Services } from '../platform/services.ts';
import type { ApiClient } from './api-client.ts';

export type SyncContext = Replica &
  Pick<Services, 'getCurrentTime' | 'logError'> & { api: ApiClient };
