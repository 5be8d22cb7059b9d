/** HTML and the height in points that it takes on a page. */
export interface Block {
  html: string;
  height: number;
}

/** Collects blocks into pages of `pageHeight` points. */
export class PageWriter {
  private readonly completedPages: string[] = [];
  private html = '';
  private usedHeight = 0;

  constructor(private readonly pageHeight: number) {}

  canFit(...blocks: Block[]): boolean {
    return blocks.reduce((sum, block) => sum + block.height, this.usedHeight) <= this.pageHeight;
  }

  writeBlock({ html, height }: Block): void {
    this.html += html;
    this.usedHeight += height;
  }

  startPage(): void {
    this.completedPages.push(this.html);
    this.html = '';
    this.usedHeight = 0;
  }

  /** Returns the HTML of each page. */
  listPages(): string[] {
    return [...this.completedPages, this.html];
  }
}
