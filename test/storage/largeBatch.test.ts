import {
  buildReadings,
  buildRecord,
  listTimesMs,
  SESSION_ID,
  WHOLE_SESSION,
} from '../support/records';
import { openTestStore } from '../support/sqlStore';

it('saves a backlog that has more parameters than one SQL statement allows', async () => {
  const store = await openTestStore();
  const oneReadingPerChunk = buildReadings(listTimesMs(0, 7_100_000, 2000));

  await store.saveBatch(buildRecord(), oneReadingPerChunk);

  expect(await store.readSamples(SESSION_ID, 'accel', WHOLE_SESSION)).toHaveLength(3550);
});
