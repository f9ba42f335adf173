import type { Database } from '../database';
import { defineRoute } from '../defineRoute';
import { HttpError } from '../HttpError';

const VOTE_PATH = '/trips/{tripId}/branches/{branchId}/vote';

function deleteVote(database: Database, branchId: string, userId: string) {
  database.votes = database.votes.filter((vote) => vote.branchId !== branchId || vote.userId !== userId);
}

export const voteRoutes = [
  defineRoute('put', VOTE_PATH, ({ database, user, params: { tripId, branchId }, body: { optionId } }) => {
    const isOptionOfBranch = database.options.some(
      (option) => option.id === optionId && option.branchId === branchId,
    );
    if (!isOptionOfBranch) throw new HttpError(422, 'option_not_in_branch');
    const vote = { tripId, branchId, userId: user.id, optionId };
    deleteVote(database, branchId, user.id);
    database.votes.push(vote);
    return vote;
  }),

  defineRoute('delete', VOTE_PATH, ({ database, user, params }) =>
    deleteVote(database, params.branchId, user.id),
  ),
];
