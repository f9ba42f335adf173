import type { ApiClient } from './client';
import type { Page } from './pages';
import type { Invite, Trip } from './types';

/** Returns the user's newest invite that can still be used. */
export async function fetchOpenInvite(api: ApiClient, tripId: string): Promise<Invite | undefined> {
  return (await api.get<Page<Invite>>(`/trips/${tripId}/invites`)).data.data[0];
}

export async function createInvite(api: ApiClient, tripId: string): Promise<Invite> {
  return (await api.post<Invite>(`/trips/${tripId}/invites`, {})).data;
}

export async function acceptInvite(api: ApiClient, code: string): Promise<Trip> {
  return (await api.post<Trip>(`/invites/${code}/accept`, {})).data;
}

export async function removeMember(api: ApiClient, tripId: string, userId: string): Promise<void> {
  await api.delete(`/trips/${tripId}/members/${userId}`);
}
