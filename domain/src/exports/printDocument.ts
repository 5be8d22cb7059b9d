/** Lengths are in points, 1/72 inch. `html` declares the same values in its `@page` rule. */
export interface PrintDocument {
  html: string;
  pageWidth: number;
  pageHeight: number;
  pageMargin: number;
}

export type PageSetup = Omit<PrintDocument, 'html'>;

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
section + section { page-break-before: always; }
${css}
</style>
</head>
<body>${bodyHtml}</body>
</html>`;
  return { html, ...pageSetup };
}
