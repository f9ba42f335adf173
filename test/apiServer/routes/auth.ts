import { randomUUID } from 'node:crypto';

import { buildUser } from '../../factories';
import { defineRoute } from '../defineRoute';
import { HttpError } from '../HttpError';

export const SIGN_IN_CODE = '123456';

export const authRoutes = [
  defineRoute('get', '/health', () => ({ status: 'ok' as const }), { isPublic: true }),

  defineRoute('post', '/auth/request-code', () => {}, { isPublic: true }),

  defineRoute(
    'post',
    '/auth/verify',
    ({ database, body }) => {
      if (body.code !== SIGN_IN_CODE) throw new HttpError(401, 'invalid_code');
      const email = body.email.trim().toLowerCase();
      const knownUser = database.users.find((user) => user.email === email);
      const user = knownUser ?? buildUser({ id: randomUUID(), email, displayName: '' });
      if (!knownUser) database.users.push(user);
      const token = randomUUID();
      database.sessions.push({ token, userId: user.id, platform: body.platform });
      return { token, user };
    },
    { isPublic: true },
  ),

  defineRoute('post', '/auth/sign-out', ({ database, token }) => {
    database.sessions = database.sessions.filter((session) => session.token !== token);
  }),

  defineRoute('get', '/me', ({ user }) => user),

  defineRoute('patch', '/me', ({ user, body }) => Object.assign(user, body)),

  defineRoute('delete', '/me', ({ database, user }) => {
    database.users = database.users.filter(({ id }) => id !== user.id);
    database.members = database.members.filter(({ userId }) => userId !== user.id);
  }),
];
