import type { Checkpoint } from '@tankside/domain/collections';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

export const ZIP_MEDIA_TYPE = 'application/zip';

const BLOCK_BYTES = 16 * 1024;

/** Builds a ZIP file in memory, and awaits `checkpoint` after each block. */
export class ZipWriter {
  /** The size of the members before compression. */
  contentByteCount = 0;
  private readonly outputChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.outputChunks.push(chunk);
  });

  constructor(private readonly checkpoint: Checkpoint) {}

  /** Adds a member; strings are written as UTF-8. Resolves to its CRC-32, as an unsigned integer. */
  async addFile(
    path: string,
    chunks: Iterable<string | Uint8Array>,
    { isCompressed = true } = {},
  ): Promise<number> {
    const file = isCompressed ? new ZipDeflate(path, { level: 1 }) : new ZipPassThrough(path);
    this.zip.add(file);
    for (const chunk of chunks) {
      const bytes = typeof chunk === 'string' ? new TextEncoder().encode(chunk) : chunk;
      this.contentByteCount += bytes.length;
      for (let offset = 0; offset < bytes.length; offset += BLOCK_BYTES) {
        file.push(bytes.subarray(offset, offset + BLOCK_BYTES));
        await this.checkpoint();
      }
    }
    file.push(new Uint8Array(), true);
    return file.crc >>> 0;
  }

  finishArchive(): Uint8Array {
    this.zip.end();
    const bytes = new Uint8Array(this.outputChunks.reduce((sum, chunk) => sum + chunk.length, 0));
    let offset = 0;
    for (const chunk of this.outputChunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  }
}
