import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { DateTime } from 'luxon';
import { addDays } from '../../src/calendarDates.js';
import { runTransaction } from '../../src/db/database.js';
import { memberships } from '../../src/db/schema/trips.js';
import { users } from '../../src/db/schema/users.js';
import type { PhotoDependencies } from '../../src/modules/photos/files.js';
import { uploadPhoto } from '../../src/modules/photos/service.js';
import type { CreateFields } from '../../src/modules/records/resources.js';
import { applyChanges } from '../../src/modules/records/service.js';
import { insertTrip } from '../../src/modules/trips/service.js';
import { setVote } from '../../src/modules/votes/service.js';
import type { TripWrite } from '../../src/modules/writes/types.js';
import { atlasTrip } from './atlas.js';
import { buildPlan } from './buildPlan.js';
import { kyotoTrip } from './kyoto.js';
import { lisbonTrip } from './lisbon.js';
import type { SamplePhoto, SampleTrip, SampleUserName } from './types.js';
import { sampleUsers } from './users.js';

function buildMemberWrite(write: TripWrite, name: SampleUserName): TripWrite {
  return { ...write, userId: sampleUsers[name].id };
}

/** The owner and then each member join a week apart. */
async function seedMembers({ transaction, trip }: TripWrite, sample: SampleTrip): Promise<void> {
  const planningStart = DateTime.min(DateTime.now(), DateTime.fromISO(trip.startDate)).minus({ weeks: 4 });

  for (const [index, name] of (['Mia', ...sample.members] as const).entries()) {
    const joinedAt = planningStart.plus({ weeks: index }).toJSDate().toISOString();
    await transaction
      .insert(memberships)
      .values({ tripId: trip.id, userId: sampleUsers[name].id, role: 'member', joinedAt })
      .onConflictDoUpdate({ target: [memberships.tripId, memberships.userId], set: { joinedAt } });
  }
}

/** Returns the photos that the new entries name. */
async function seedAlbum(write: TripWrite, sample: SampleTrip): Promise<SamplePhoto[]> {
  const photos: SamplePhoto[] = [];

  for (const { dayIndex, author, photo: fileName, place, text, comments = [] } of sample.album) {
    const entryId = randomUUID();
    const [placeName, lat, lon] = place ?? [];
    const fields: CreateFields<'albumEntries'> = {
      type: place ? 'place' : 'note',
      day: addDays(write.trip.startDate, dayIndex),
      placeName,
      lat,
      lon,
      text,
    };
    if (fileName) {
      fields.type = 'photo';
      fields.photoId = randomUUID();
      photos.push({ id: fields.photoId, fileName, author });
    }

    await applyChanges(buildMemberWrite(write, author), [
      { resource: 'albumEntries', action: 'create', id: entryId, fields },
    ]);
    for (const [commentAuthor, commentText] of comments) {
      await applyChanges(buildMemberWrite(write, commentAuthor), [
        { resource: 'comments', action: 'create', id: randomUUID(), fields: { entryId, text: commentText } },
      ]);
    }
  }
  return photos;
}

async function seedTrip(dependencies: PhotoDependencies, sample: SampleTrip): Promise<void> {
  const today = DateTime.now().setZone(sample.fields.timeZone).startOf('day');
  const startDate = sample.getStartDate(today).toFormat('yyyy-MM-dd');
  const endDate = addDays(startDate, sample.days.length - 1);
  const plan = buildPlan(sample, startDate);

  const albumPhotos = await runTransaction(dependencies.database, async (transaction) => {
    const trip = await insertTrip(transaction, sampleUsers.Mia.id, { ...sample.fields, startDate, endDate });
    const write = { transaction, trip, userId: trip.ownerId };

    await applyChanges(write, plan.changes);
    await seedMembers(write, sample);
    for (const { voter, branchId, optionId } of plan.votes) {
      await setVote(buildMemberWrite(write, voter), branchId, optionId);
    }
    return seedAlbum(write, sample);
  });

  const uploads = [...plan.photos, ...albumPhotos].map(async ({ id, fileName, author }) => {
    const file = await readFile(new URL(`../samplePhotos/${fileName}.jpg`, import.meta.url));
    await uploadPhoto(dependencies, { id, tripId: sample.fields.id, authorId: sampleUsers[author].id, file });
  });
  await Promise.all(uploads);
}

/** Loads the sample accounts and trips, unless the database already has a user. */
export async function seedDatabase(dependencies: PhotoDependencies): Promise<void> {
  if ((await dependencies.database.$count(users)) > 0) return;

  await dependencies.database.insert(users).values(Object.values(sampleUsers));
  for (const sample of [atlasTrip, lisbonTrip, kyotoTrip]) await seedTrip(dependencies, sample);
}
