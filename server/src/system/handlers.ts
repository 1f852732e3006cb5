import type { systemEndpoints } from '@reading-habit/core/system/contract';
import type { Handlers } from '../http/handler';
import { checkHealth } from './health';
import { getOpenApiJson } from './openApi';

export const systemHandlers: Handlers<typeof systemEndpoints> = {
  async getHealth(context) {
    await checkHealth(context);
    return { status: 'ok' };
  },

  getOpenApiDocument: async () => ({ body: getOpenApiJson() }),
};
