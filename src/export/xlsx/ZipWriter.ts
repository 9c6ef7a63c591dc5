import { strToU8, Zip, ZipDeflate } from 'fflate';

/** Compression takes most of an export's time, so it runs at the fastest level, in short slices. */
const COMPRESSION_LEVEL = 1;
const SLICE_BYTE_COUNT = 16_384;
/** Without a dictionary, fflate buffers an entry's first 96 KiB and compresses them in one call. */
const EMPTY_DICTIONARY = new Uint8Array(0);
/** fflate defaults to the current date, and throws if the phone's clock is set before 1980. */
const ENTRY_DATE = new Date(2000, 0, 1);

interface ZipEntry {
  writeText(text: string): Promise<void>;
  writeFinalText(text: string): Promise<void>;
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Streams a zip archive to `writeChunk`. Each entry must be finished before the next is opened. */
export class ZipWriter {
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    this.pendingChunks.push(chunk);
  });

  constructor(
    private readonly writeChunk: (bytes: Uint8Array) => Promise<void>,
    private readonly onSliceCompressed: () => Promise<void>,
  ) {}

  openEntry(path: string): ZipEntry {
    const stream = new ZipDeflate(path, { level: COMPRESSION_LEVEL, dictionary: EMPTY_DICTIONARY });
    stream.mtime = ENTRY_DATE;
    this.zip.add(stream);
    return {
      writeText: text => this.compressText(stream, text, false),
      writeFinalText: text => this.compressText(stream, text, true),
    };
  }

  closeArchive(): Promise<void> {
    this.zip.end();
    return this.flushChunks();
  }

  private async compressText(stream: ZipDeflate, text: string, isFinal: boolean): Promise<void> {
    const bytes = strToU8(text);
    for (let offset = 0; offset < bytes.length; offset += SLICE_BYTE_COUNT) {
      stream.push(bytes.subarray(offset, offset + SLICE_BYTE_COUNT));
      await this.onSliceCompressed();
    }
    if (isFinal) {
      stream.push(new Uint8Array(0), true);
    }
    await this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    if (this.pendingChunks.length > 0) {
      await this.writeChunk(concatenateChunks(this.pendingChunks.splice(0)));
    }
  }
}
