import { createAccount, type Account } from './account';

export const LONG_DISPLAY_NAME =
  'Maximiliane Alexandra Freifrau von Hohenberg-Schwarzenau und zu Lichtenfelsbach';
export const LONG_TRIP_TITLE =
  'Three generations, two camper vans and one very long summer on the Baltic coast';

/** Creates an account that has joined the trip through an invite of `inviter`. */
export async function createMember(inviter: Account, tripId: string, displayName: string): Promise<Account> {
  const member = await createAccount(displayName, inviter.platform);
  const { data: invite } = await inviter.api.post(`/trips/${tripId}/invites`, {});
  await member.api.post(`/invites/${invite.code}/accept`, {});
  return member;
}
