import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { STREAM_IDS } from '../../src/sensors/availability';
import type { StreamEvents, StreamId } from '../../src/types/streams';
import { parseMetadata, type RecordingMetadata } from './metadata';
import { parseStreamEvents } from './streamFormats';

export type RecordedEvent = StreamEvents[StreamId];

export interface Recording extends RecordingMetadata {
  /** The events of each stream that has a file, in delivery order. */
  streams: Map<StreamId, RecordedEvent[]>;
  /** CSV files that are not named after a stream. */
  ignoredFileNames: string[];
}

async function parseFile<Value>(path: string, parseText: (text: string) => Value): Promise<Value> {
  try {
    // Unlike the encoding option of readFile, TextDecoder removes a byte order mark.
    return parseText(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path)));
  } catch (error) {
    throw new Error(`${path}: ${(error as Error).message}`, { cause: error });
  }
}

export async function readRecording(directory: string): Promise<Recording> {
  const unreadFileNames = new Set(await readdir(directory));
  const metadata = await parseFile(join(directory, 'recording.json'), parseMetadata);
  const streams: Recording['streams'] = new Map();
  for (const streamId of STREAM_IDS) {
    const fileName = `${streamId}.csv`;
    if (unreadFileNames.delete(fileName)) {
      const path = join(directory, fileName);
      streams.set(streamId, await parseFile(path, text => parseStreamEvents(streamId, text)));
    }
  }
  const ignoredFileNames = [...unreadFileNames].filter(fileName => /\.csv$/i.test(fileName));
  return { ...metadata, streams, ignoredFileNames };
}
