import { createApiClient, type ApiClient } from '@reading-habit/core/client';
import { setUserRole } from '@reading-habit/server/accounts/queries';
import { issueSignInCode } from '@reading-habit/server/auth/signInCodes';
import type { RunningServer } from '@reading-habit/server/server';
import { getEmail, READERS, type DemoReader, type Handle } from './content/readers';
import { drawAvatar } from './images/avatar';
import { uploadDrawing } from './images/upload';
import type { Timeline } from './Timeline';

/** Before the longest history, and within a session's lifetime. */
const SIGN_UP_DAYS_AGO = 370;

export type ApiServer = Pick<RunningServer, 'url' | 'context'>;

interface DemoAccount {
  id: string;
  api: ApiClient;
}

/** A signed-in API client for each sample reader. */
export class DemoAccounts {
  private readonly accountsByHandle = new Map<Handle, DemoAccount>();

  constructor(private readonly server: ApiServer) {}

  getAccount(handle: Handle): DemoAccount {
    const account = this.accountsByHandle.get(handle);
    if (!account) throw new Error(`createAccount was not called for handle "${handle}"`);
    return account;
  }

  getApi(handle: Handle): ApiClient {
    return this.getAccount(handle).api;
  }

  async createAccount(reader: DemoReader, timeZone: string): Promise<void> {
    const { handle, nickname, bio, role, avatar } = reader;
    const email = getEmail(handle);
    const api = await this.signIn(email);
    const avatarPhotoId = avatar && (await uploadDrawing(api, drawAvatar(avatar)));
    const { id } = await api.updateAccount({ nickname, bio, avatarPhotoId, timeZone });
    if (role) await this.server.context.transaction((tx) => setUserRole(tx, email, role));
    this.accountsByHandle.set(handle, { id, api });
  }

  private async signIn(email: string): Promise<ApiClient> {
    const { url: baseUrl, context } = this.server;
    const { sessionSecret } = context.config;
    const code = await context.transaction((tx) => issueSignInCode(tx, sessionSecret, email));
    const { token } = await createApiClient({ baseUrl }).signIn({ email, code });
    return createApiClient({ baseUrl, getToken: () => token });
  }
}

export function scheduleAccounts(timeline: Timeline, accounts: DemoAccounts): void {
  for (const reader of READERS) {
    timeline.addDaysAgo(SIGN_UP_DAYS_AGO, () => accounts.createAccount(reader, timeline.timeZone));
    for (const followee of reader.follows) {
      timeline.addDaysAgo(SIGN_UP_DAYS_AGO - 1, () =>
        accounts.getApi(reader.handle).followReader({ userId: accounts.getAccount(followee).id }),
      );
    }
  }
}
