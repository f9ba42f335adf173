import { useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { acceptInvite, createInvite, fetchOpenInvite, removeMember } from '@/api/members';
import type { Invite, Member, TripSnapshot } from '@/api/types';

import { useApiClient } from './apiClient';
import { useCurrentUser } from './auth';
import { useIsOnline } from './connectivity';
import { useIsTripNew } from './edits';
import { useMissingDataStatus, type LoadStatus } from './loadStatus';
import { useTripSync } from './trips';

interface InviteResult {
  /** Undefined while offline, because a cached code may have been used since. */
  invite: Invite | undefined;
  status: LoadStatus;
  refresh: () => void;
  createNewInvite: () => Promise<Invite>;
  isCreating: boolean;
}

/** Returns the user's newest open invite, and creates one if there is none. */
export function useInvite(tripId: string, members: Member[]): InviteResult {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isTripNew = useIsTripNew(tripId);
  // A join uses an invite and a removal revokes all of them, so the members are part of the key.
  const queryKey = ['invite', tripId, members.map(({ userId }) => userId)];

  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: async () => (await fetchOpenInvite(api, tripId)) ?? createInvite(api, tripId),
    enabled: isOnline && !isTripNew,
    gcTime: 0,
  });
  const creation = useMutation({
    mutationFn: () => createInvite(api, tripId),
    onSuccess: (newInvite) => queryClient.setQueryData(queryKey, newInvite),
  });
  const missingDataStatus = useMissingDataStatus(error);

  const invite = isOnline ? data : undefined;
  return {
    invite,
    status: invite ? 'ready' : missingDataStatus,
    refresh: refetch,
    createNewInvite: creation.mutateAsync,
    isCreating: creation.isPending,
  };
}

/** Accepts an invite code and stores its trip on the phone. */
export function useJoinTrip(): UseMutationResult<TripSnapshot, Error, string> {
  const api = useApiClient();
  const { refreshTrip } = useTripSync();
  return useMutation({ mutationFn: async (code: string) => refreshTrip((await acceptInvite(api, code)).id) });
}

interface MembershipActions {
  removeMember: (userId: string) => Promise<void>;
  leaveTrip: () => Promise<void>;
}

export function useMembershipActions(tripId: string): MembershipActions {
  const api = useApiClient();
  const user = useCurrentUser();
  const { flushEdits, refreshTrip, dropTrip } = useTripSync();

  return {
    async removeMember(userId) {
      await removeMember(api, tripId, userId);
      await refreshTrip(tripId);
    },
    async leaveTrip() {
      await flushEdits(tripId);
      await removeMember(api, tripId, user.id);
      await dropTrip(tripId);
    },
  };
}
