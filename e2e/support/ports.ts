// None of these is a default port of `npm run dev`, so the tests can run beside it.
export const PREVIEW_FEED_PORT = 4791;
export const DEV_FEED_PORT = 4792;
export const DEV_APP_PORT = 8092;
