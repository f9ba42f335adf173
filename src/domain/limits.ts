/** The server's limits that a form checks first. Lengths are in characters. */
export const limits = {
  tripDays: 60,
  partySize: 100,
  amountMinor: 100_000_000_000,

  itemsPerTrip: 5_000,
  branchesPerTrip: 500,
  costLinesPerTrip: 2_000,
  todosPerTrip: 2_000,
  phrasesPerTrip: 2_000,
  albumEntriesPerTrip: 10_000,
  commentsPerTrip: 50_000,
  membersPerTrip: 50,
  optionsPerBranch: 12,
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
} as const;
