import { createAccount, type Account } from './account';

/** Creates an account that has joined the trip through an invite of `inviter`. */
export async function createMember(inviter: Account, tripId: string, displayName: string): Promise<Account> {
  const member = await createAccount(displayName, inviter.platform);
  const { data: invite } = await inviter.api.post(`/trips/${tripId}/invites`, {});
  await member.api.post(`/invites/${invite.code}/accept`, {});
  return member;
}
