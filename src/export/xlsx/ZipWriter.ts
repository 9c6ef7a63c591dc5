import { strToU8, Zip, ZipDeflate } from 'fflate';

/** Compression takes most of an export's time, so it runs at the fastest level. */
const COMPRESSION_LEVEL = 1;
/** fflate defaults to the current date, and throws if the phone's clock is set before 1980. */
const ENTRY_DATE = new Date(2000, 0, 1);

interface ZipEntry {
  writeText(text: string): Promise<void>;
  writeFinalText(text: string): Promise<void>;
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

  constructor(private readonly writeChunk: (bytes: Uint8Array) => Promise<void>) {}

  openEntry(path: string): ZipEntry {
    const stream = new ZipDeflate(path, { level: COMPRESSION_LEVEL });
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

  private compressText(stream: ZipDeflate, text: string, isFinal: boolean): Promise<void> {
    stream.push(strToU8(text), isFinal);
    return this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0)) {
      await this.writeChunk(chunk);
    }
  }
}
