import type { CacheFiles } from '../../src/types/services';

export class InMemoryCacheFiles implements CacheFiles {
  private readonly chunksByPath = new Map<string, Uint8Array[]>();

  async createFile(path: string): Promise<void> {
    this.chunksByPath.set(path, []);
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    // Copied, because the caller may reuse its buffer.
    this.getChunks(path).push(new Uint8Array(bytes));
  }

  async removePath(path: string): Promise<void> {
    this.listPaths()
      .filter(filePath => filePath === path || filePath.startsWith(`${path}/`))
      .forEach(filePath => this.chunksByPath.delete(filePath));
  }

  readFile(path: string): Uint8Array<ArrayBuffer> {
    const chunks = this.getChunks(path);
    const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
    let offset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  }

  listPaths(): string[] {
    return [...this.chunksByPath.keys()];
  }

  private getChunks(path: string): Uint8Array[] {
    const chunks = this.chunksByPath.get(path);
    if (!chunks) {
      throw new Error(`No cache file at path "${path}"`);
    }
    return chunks;
  }
}
