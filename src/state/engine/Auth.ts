import { isEqual, Mutex, noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createSession,
  deleteCurrentUser,
  fetchCurrentUser,
  requestSignInCode,
  revokeSession,
  updateCurrentUser,
  type ProfileFields,
} from '@/api/auth';
import type { ApiClient } from '@/api/client';
import type { Session, User } from '@/api/types';
import type { DeviceServices } from '@/services/types';

import type { AccountData } from './AccountData';
import type { JsonStorage } from './JsonStorage';
import { USER_NAME } from './storageNames';

export interface AuthState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  token: string | null;
  /** The signed-in user. It outlasts the session, because a closing screen may render once more. */
  lastUser: User | null;
  /** Whether the session ended without the user signing out. Their queues are still on the phone. */
  hasExpired: boolean;
}

interface Dependencies extends Pick<DeviceServices, 'platform' | 'tokenStore'> {
  authStore: StoreApi<AuthState>;
  api: ApiClient;
  storage: JsonStorage;
  account: AccountData;
}

export function createAuthStore(): StoreApi<AuthState> {
  return createStore<AuthState>(() => ({
    status: 'restoring',
    token: null,
    lastUser: null,
    hasExpired: false,
  }));
}

export function selectCurrentUser({ status, lastUser }: AuthState): User {
  if (!lastUser) throw new Error(`There is no current user while the auth status is ${status}`);
  return lastUser;
}

export class Auth {
  private readonly transitionMutex = new Mutex();

  constructor(private readonly dependencies: Dependencies) {}

  /** Continues the stored session without a request, so that the app starts offline. */
  restoreSession(): Promise<void> {
    const { storage, tokenStore, authStore } = this.dependencies;
    return this.runTransition(async () => {
      const user = await storage.readValue<User>(USER_NAME);
      // The iOS keychain outlives a reinstall, so a token counts only beside a stored user.
      const token = user && (await tokenStore.readToken().catch(() => null));
      if (user && token) await this.openSession({ token, user });
      else authStore.setState({ status: 'signedOut', lastUser: user ?? null, hasExpired: Boolean(user) });
    });
  }

  /** Stops all work and leaves the session on the phone, as the end of the process does. */
  suspendSession(): Promise<void> {
    return this.runTransition(() => this.closeSession({ status: 'restoring' }));
  }

  /** Signs out and keeps the account's data, so that the same user's edits are sent after the next sign-in. */
  expireSession(): Promise<void> {
    const { authStore, tokenStore } = this.dependencies;
    return this.runTransition(async () => {
      if (authStore.getState().status !== 'signedIn') return;
      await this.closeSession({ status: 'signedOut', hasExpired: true });
      await tokenStore.deleteToken();
    });
  }

  requestCode = (email: string): Promise<void> => requestSignInCode(this.dependencies.api, email);

  verifyCode = async (email: string, code: string): Promise<void> => {
    const { api, platform, storage, tokenStore, account } = this.dependencies;
    const session = await createSession(api, { email, code, platform });
    await this.runTransition(async () => {
      const previousUser = await storage.readValue<User>(USER_NAME);
      if (previousUser?.id !== session.user.id) await account.deleteAll();
      await tokenStore.writeToken(session.token);
      await storage.writeValue(USER_NAME, session.user);
      await this.openSession(session);
    });
  };

  updateProfile = async (fields: ProfileFields): Promise<void> => {
    await this.storeUser(await updateCurrentUser(this.dependencies.api, fields));
  };

  async refreshUser(): Promise<void> {
    const { api, authStore } = this.dependencies;
    const knownUser = authStore.getState().lastUser;
    const user = await fetchCurrentUser(api);
    // A profile update that finished meanwhile is newer than this response.
    if (authStore.getState().lastUser === knownUser) await this.storeUser(user);
  }

  /** Resolves when nothing of the account is left on the phone. It also works offline. */
  signOut = async (): Promise<void> => {
    await revokeSession(this.dependencies.api).catch(noop);
    await this.deleteSession();
  };

  deleteAccount = async (): Promise<void> => {
    await deleteCurrentUser(this.dependencies.api);
    await this.deleteSession();
  };

  private deleteSession(): Promise<void> {
    const { account, tokenStore } = this.dependencies;
    return this.runTransition(async () => {
      await this.closeSession({ status: 'signedOut', hasExpired: false });
      await Promise.all([account.deleteAll(), tokenStore.deleteToken()]);
    });
  }

  private async openSession({ token, user }: Session): Promise<void> {
    const { account, authStore } = this.dependencies;
    await account.load();
    authStore.setState({ status: 'signedIn', token, lastUser: user, hasExpired: false });
  }

  private async closeSession(state: Partial<AuthState>): Promise<void> {
    this.dependencies.authStore.setState({ ...state, token: null });
    await this.dependencies.account.unload();
  }

  private async storeUser(user: User): Promise<void> {
    const { authStore, storage } = this.dependencies;
    const { status, lastUser } = authStore.getState();
    if (status !== 'signedIn' || lastUser?.id !== user.id || isEqual(lastUser, user)) return;
    authStore.setState({ lastUser: user });
    await storage.writeValue(USER_NAME, user);
  }

  /** Runs one change of session at a time, so that a sign-in never overlaps a teardown. */
  private async runTransition(transition: () => Promise<void>): Promise<void> {
    await this.transitionMutex.acquire();
    try {
      await transition();
    } finally {
      this.transitionMutex.release();
    }
  }
}
