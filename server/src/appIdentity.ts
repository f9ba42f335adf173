// These match the app's app.config.ts.
export const APPLICATION_ID = 'app.branchline';
export const APP_URL_SCHEME = 'branchline';
