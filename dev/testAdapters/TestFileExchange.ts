import type { FileExchange, PickedFile, SharedFile } from '@/device';

export class TestFileExchange implements FileExchange {
  readonly sharedFiles: SharedFile[] = [];
  private readonly queuedFiles: PickedFile[] = [];

  /** Sets the result of the next `pickFile`. With no file queued, the user cancels the picker. */
  queuePickedFile(name: string, content: string | Uint8Array): void {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.queuedFiles.push({ name, byteCount: bytes.length, readBytes: async () => bytes });
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.queuedFiles.shift() ?? null;
  }

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}
