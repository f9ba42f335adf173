import { SIGN_IN_CODE } from '../../../test/apiServer/routes/auth';
import { buildItem, TRIP_ID } from '../../../test/factories';
import { advanceTime, startEngine } from '../../../test/startEngine';

const museum = buildItem({ title: 'Museum' });
let phone: Awaited<ReturnType<typeof startEngine>>;

beforeEach(async () => {
  phone = await startEngine({ items: [museum] });
});

function getStatus() {
  return phone.engine.authStore.getState().status;
}

it('ignores a token that outlived a reinstall', async () => {
  phone.services.keyValueStore.values.clear();

  await phone.restart();

  expect(getStatus()).toBe('signedOut');
});

it('asks for a sign-in when the token cannot be read', async () => {
  jest.spyOn(phone.services.tokenStore, 'readToken').mockRejectedValue(new Error('Keychain is locked'));

  await phone.restart();

  expect(getStatus()).toBe('signedOut');
});

it('leaves nothing of the account on the phone after an offline sign-out', async () => {
  await phone.setOnline(false);
  await phone.updateItem(museum.id, { title: 'Gallery' });
  await phone.engine.uploads.addPhoto(TRIP_ID, 'file:///cache/picked.jpg');

  await phone.engine.auth.signOut();

  expect([...phone.services.keyValueStore.values.keys()]).toEqual(['v1/preferences']);
  expect(await phone.services.tokenStore.readToken()).toBeNull();
  expect(await phone.services.photoFiles.listFileNames()).toEqual([]);
});

it('stores no response that arrives after sign-out', async () => {
  const deliverResponses = phone.server.holdResponses({ path: /^\/(trips|me|phrases)/ });
  await phone.restart();
  await phone.updateItem(museum.id, { title: 'Gallery' });
  await phone.engine.auth.signOut();

  deliverResponses();
  await advanceTime(60_000);

  expect([...phone.services.keyValueStore.values.keys()]).toEqual(['v1/preferences']);
  expect(phone.engine.trips.listSnapshots()).toEqual([]);
});

it('leaves no timer running once stopped', async () => {
  await phone.setOnline(false);
  await phone.updateItem(museum.id, { title: 'Gallery' });

  await phone.engine.stop();
  await advanceTime();

  expect(jest.getTimerCount()).toBe(0);
});

describe('with an edit that met an expired token', () => {
  beforeEach(async () => {
    phone.server.database.sessions = [];
    await phone.updateItem(museum.id, { title: 'Gallery' });
  });

  it('signs out', () => {
    expect(getStatus()).toBe('signedOut');
  });

  it('sends the edit when the same user signs in again', async () => {
    await phone.restart();

    await phone.engine.auth.verifyCode('mia@example.com', SIGN_IN_CODE);
    await advanceTime();

    expect(phone.getServerItems()).toMatchObject([{ title: 'Gallery' }]);
  });

  it('shows another user nothing of the first account', async () => {
    await phone.engine.auth.verifyCode('noor@example.com', SIGN_IN_CODE);

    expect(phone.engine.queues.listQueues()).toEqual([]);
    expect(phone.getView()).toBeUndefined();
  });
});
