import { protocolStatsQuerySchema, protocolStatsSchema } from '@tankside/domain/api';

import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { StatsService } from './StatsService';

export function registerStatsRoutes(app: App, { labStore }: ServerContext): void {
  const statsService = new StatsService(labStore);

  app.get('/stats/protocols', {
    schema: {
      summary: 'Read the animal-care statistics of a period',
      querystring: protocolStatsQuerySchema,
      response: { 200: protocolStatsSchema },
    },
    handler: ({ caller, query }) => statsService.getProtocolStats(caller.user.labId, query),
  });
}
