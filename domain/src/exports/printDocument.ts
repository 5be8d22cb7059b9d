/** Lengths are in points, 1/72 inch. `html` declares the same values in its `@page` rule. */
export interface PrintDocument {
  html: string;
  pageWidth: number;
  pageHeight: number;
  pageMargin: number;
}

type PageSetup = Omit<PrintDocument, 'html'>;

/** The fonts that `estimateTextWidth` describes. */
export const PRINT_FONT_FAMILY = 'Helvetica, Roboto, Arial, sans-serif';

export type PaperSize = 'letter' | 'a4';

/** Returns the office paper that a lab in `timeZone` most likely has. */
export function getPaperSize(timeZone: string): PaperSize {
  return timeZone.startsWith('America/') ? 'letter' : 'a4';
}

export function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;');
}

/**
 * Each `<section>` of `bodyHtml` starts a page. The body has an explicit width because WebKit prints
 * CSS lengths about 7% too large unless it has to shrink the content to the page.
 */
export function createPrintDocument(
  { title, css, bodyHtml }: { title: string; css: string; bodyHtml: string },
  pageSetup: PageSetup,
): PrintDocument {
  const { pageWidth, pageHeight, pageMargin } = pageSetup;
  const html = `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>
@page { size: ${pageWidth}pt ${pageHeight}pt; margin: ${pageMargin}pt; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { width: ${pageWidth - 2 * pageMargin}pt; font-variant-ligatures: none; }
section + section { page-break-before: always; }
${css}
</style>
</head>
<body>${bodyHtml}</body>
</html>`;
  return { html, ...pageSetup };
}
