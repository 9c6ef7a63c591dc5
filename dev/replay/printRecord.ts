import { readIntervalDistribution } from '../../src/analysis/storedSamples';
import { forEachSamplePage } from '../../src/storage/samplePages';
import type { SessionStore } from '../../src/storage/SessionStore';
import type { SessionRecord } from '../../src/types/sessions';

/** Resolves when the destination has accepted `text`. */
export type WriteText = (text: string) => Promise<void>;

interface PrintRequest {
  record: SessionRecord;
  store: SessionStore;
  includesSamples: boolean;
  writeText: WriteText;
}

/** Writes page by page, because the samples of a long run can exceed the maximum string length. */
async function printSamples({ record, store, writeText }: PrintRequest): Promise<void> {
  let separator = '';
  for (const result of record.results) {
    await forEachSamplePage(store, result, record.segments, async samples => {
      if (samples.length > 0) {
        await writeText(separator + samples.map(sample => JSON.stringify(sample)).join(',\n'));
        separator = ',\n';
      }
    });
  }
}

/** Prints one JSON object: `session`, `segments`, `results` and, on request, `samples`. */
export async function printRecord(request: PrintRequest): Promise<void> {
  const { record, store, includesSamples, writeText } = request;
  const results = await Promise.all(
    record.results.map(async result => {
      const distribution = await readIntervalDistribution(store, result, record.segments);
      return { ...result, timing: distribution.computeTiming() };
    }),
  );
  const members = Object.entries({ ...record, results }).map(
    ([key, value]) => `"${key}": ${JSON.stringify(value, null, 2)}`,
  );
  await writeText(`{\n${members.join(',\n')}`);
  if (includesSamples) {
    await writeText(',\n"samples": [\n');
    await printSamples(request);
    await writeText('\n]');
  }
  await writeText('\n}\n');
}
