import { useStore } from 'zustand';

import type { User } from '@/api/types';

import { selectCurrentUser, type Auth, type AuthState } from './engine/Auth';
import { useEngine } from './EngineContext';

interface AuthSummary {
  status: AuthState['status'];
  user: User | null;
  /** The email of the account whose session expired; signing in with it sends the edits left on the phone. */
  expiredEmail: string | null;
}

type AuthActions = Pick<Auth, 'requestCode' | 'verifyCode' | 'updateProfile' | 'signOut' | 'deleteAccount'>;

export function useAuthState(): AuthSummary {
  const { status, lastUser, hasExpired } = useStore(useEngine().authStore);
  return {
    status,
    user: status === 'signedIn' ? lastUser : null,
    expiredEmail: hasExpired && lastUser ? lastUser.email : null,
  };
}

/** For screens that are shown only to a signed-in user. */
export function useCurrentUser(): User {
  return useStore(useEngine().authStore, selectCurrentUser);
}

export function useAuth(): AuthActions {
  return useEngine().auth;
}
