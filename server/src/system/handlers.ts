import type { systemEndpoints } from '@reading-habit/core/system/contract';
import { sql } from 'kysely';
import type { Handlers } from '../http/handler';
import { getOpenApiDocument } from './openApi';

export const systemHandlers: Handlers<typeof systemEndpoints> = {
  async getHealth(context) {
    await sql`select 1`.execute(context.db);
    return { status: 'ok' };
  },

  getOpenApiDocument: async () => getOpenApiDocument(),
};
