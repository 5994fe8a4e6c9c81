import { DEFAULT_FEED_PORT } from './scenarios';
import { startFeedServer } from './server';

const port = Number(process.env.FEED_PORT || DEFAULT_FEED_PORT);

// A phone on the local network connects too, so the server listens on every interface.
startFeedServer({ port, host: '0.0.0.0' }).then(
  () => console.log(`Stand-in feed: http://localhost:${port}/restrictions`),
  (error: unknown) => {
    console.error(`The stand-in feed cannot listen on port ${port} (FEED_PORT): ${String(error)}`);
    process.exitCode = 1;
  },
);
