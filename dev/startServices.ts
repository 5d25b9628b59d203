import { startDevMailRelay } from './mail';
import { startFakeNoaaServer } from './noaa/server';
import { FAKE_NOAA_PORT, MAIL_RELAY_PORT } from './ports';

/** Starts the fake services without Metro. They hold no state and end with the process. */
async function startServices(): Promise<void> {
  await startDevMailRelay();
  // Browser tests wait for this port, so it opens last.
  await startFakeNoaaServer(FAKE_NOAA_PORT);
  console.log(`Fake NOAA server: http://localhost:${FAKE_NOAA_PORT}`);
  console.log(`Feedback relay:   http://localhost:${MAIL_RELAY_PORT} (mail is printed here)`);
}

startServices().catch((error) => {
  console.error(`The fake services did not start. ${error}`);
  process.exit(1);
});
