import { DateTime } from 'luxon';
import { runTransaction, type Database, type Transaction } from '../../src/db/database.js';
import { memberships } from '../../src/db/schema/trips.js';
import { users } from '../../src/db/schema/users.js';
import { applyChanges } from '../../src/modules/records/service.js';
import { insertTrip } from '../../src/modules/trips/service.js';
import { setVote } from '../../src/modules/votes/service.js';
import { atlasTrip } from './atlas.js';
import { addDays, buildPlan } from './buildPlan.js';
import { kyotoTrip } from './kyoto.js';
import { lisbonTrip } from './lisbon.js';
import type { SampleTrip } from './types.js';
import { sampleUsers } from './users.js';

async function seedTrip(transaction: Transaction, sample: SampleTrip): Promise<void> {
  const ownerId = sampleUsers.Mia.id;
  const today = DateTime.now().setZone(sample.fields.timeZone).startOf('day');
  const startDate = sample.getStartDate(today).toFormat('yyyy-MM-dd');
  const endDate = addDays(startDate, sample.days.length - 1);
  const { changes, votes } = buildPlan(sample, startDate);

  const trip = await insertTrip(transaction, ownerId, { ...sample.fields, startDate, endDate });
  await applyChanges({ transaction, trip, userId: ownerId }, changes);

  for (const name of sample.members) {
    await transaction
      .insert(memberships)
      .values({ tripId: trip.id, userId: sampleUsers[name].id, role: 'member' });
  }
  for (const { voter, branchId, optionId } of votes) {
    await setVote({ transaction, trip, userId: sampleUsers[voter].id }, branchId, optionId);
  }
}

/** Loads the sample accounts and trips, unless the database already has a user. */
export async function seedDatabase(database: Database): Promise<void> {
  if ((await database.$count(users)) > 0) return;

  await runTransaction(database, async (transaction) => {
    await transaction.insert(users).values(Object.values(sampleUsers));
    for (const sample of [atlasTrip, lisbonTrip, kyotoTrip]) await seedTrip(transaction, sample);
  });
}
