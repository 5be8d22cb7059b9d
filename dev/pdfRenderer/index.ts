import { text } from 'node:stream/consumers';

import { chromium } from '@playwright/test';

import { findChromium, startLoopbackServer, type LoopbackServer } from '../tooling';

async function renderPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true, printBackground: true });
  } finally {
    await browser.close();
  }
}

/** Starts the preview's stand-in for expo-print, which answers posted HTML with a PDF. */
export function startPdfRenderer(): Promise<LoopbackServer> {
  return startLoopbackServer(async (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    try {
      const pdf = await renderPdf(await text(request));
      response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
    } catch (error) {
      response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
    }
  });
}
