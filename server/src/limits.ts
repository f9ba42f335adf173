const MEGABYTE = 1024 * 1024;

/** Maximum sizes and counts. Lengths are in characters. */
export const limits = {
  jsonBodyBytes: 5 * MEGABYTE,
  photoBytes: 15 * MEGABYTE,
  photoPixels: 100_000_000,
  /** All photo uploads that one process holds in memory. */
  concurrentUploadBytes: 120 * MEGABYTE,
  /** Two photos of `photoBytes`, so that a phone's retry fits beside its stalled upload. */
  concurrentUploadBytesPerUser: 30 * MEGABYTE,
  /** Fits the delete of a branch, which can change its options and every item, to-do and branch of the trip. */
  changesPerBatch: 8_000,
  pageSize: 500,

  tripDays: 60,
  partySize: 100,
  amountMinor: 100_000_000_000,

  ownedTripsPerUser: 1_000,
  itemsPerTrip: 5_000,
  branchesPerTrip: 500,
  costLinesPerTrip: 2_000,
  todosPerTrip: 2_000,
  phrasesPerTrip: 2_000,
  albumEntriesPerTrip: 10_000,
  commentsPerTrip: 50_000,
  photosPerTrip: 20_000,
  /** All notes and links together. It bounds the memory that one snapshot takes. */
  textBytesPerTrip: 20 * MEGABYTE,
  membersPerTrip: 50,
  optionsPerBranch: 12,
  /** Must stay below `changesPerBatch`, because the delete of an album entry names each of its comments. */
  commentsPerEntry: 2_000,
  linksPerItem: 20,
  photosPerItem: 20,

  displayNameLength: 80,
  tripTitleLength: 80,
  /** Item titles, labels, option names, place names and reservation codes. */
  titleLength: 200,
  /** Comments, to-dos and phrases. */
  shortTextLength: 500,
  notesLength: 10_000,
  linkLength: 2_048,

  attemptsPerSignInCode: 5,
  hourlyCodesPerEmailAndIp: 5,
  hourlyCodesPerEmail: 20,
  hourlyInviteFailuresPerUser: 10,
  runningAiJobsPerUser: 3,
  dailyAiRequestsPerUser: 100,
  interestsPerDraft: 12,
  interestLength: 40,
  itemsPerAlternativeRequest: 40,
} as const;
