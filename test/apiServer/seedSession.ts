import type { EngineServices } from '@/state/engine/Engine';
import { JsonStorage } from '@/state/engine/JsonStorage';
import { USER_NAME } from '@/state/engine/storageNames';

import { buildUser } from '../factories';
import type { ApiServer } from './createApiServer';

/** Leaves the phone and the server as an earlier sign-in of `user` would. */
export async function seedSession(services: EngineServices, server: ApiServer, user = buildUser()) {
  server.seedUser(user);
  await services.tokenStore.writeToken(server.createToken(user.id, services.platform));
  await new JsonStorage(services.keyValueStore, services.createId).writeValue(USER_NAME, user);
}
