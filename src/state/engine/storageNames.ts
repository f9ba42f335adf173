/** Everything that belongs to the signed-in user and is deleted at sign-out. */
export const ACCOUNT_PREFIX = 'account/';

export const USER_NAME = `${ACCOUNT_PREFIX}user`;
export const UPLOADS_NAME = `${ACCOUNT_PREFIX}uploads`;
export const QUEUE_PREFIX = `${ACCOUNT_PREFIX}queues/`;
export const QUERY_PREFIX = `${ACCOUNT_PREFIX}queries/`;
export const PREFERENCES_NAME = 'preferences';
