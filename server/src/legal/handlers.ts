import type { legalEndpoints } from '@reading-habit/core/legal/contract';
import type { Handlers } from '../http/handler';

export const legalHandlers: Handlers<typeof legalEndpoints> = {
  getOperator: async ({ config }) => ({ contactEmail: config.contactEmail }),
};
