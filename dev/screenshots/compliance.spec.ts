import type { Page, Route } from '@playwright/test';
import { logDeath } from '@tankside/domain/health';
import { saveProtocol } from '@tankside/domain/protocols';
import { addPendingExport, TestLab } from '@tankside/domain/testing';

import {
  chooseFile,
  fillField,
  fillSearch,
  getButton,
  openSection,
  pressButton,
} from '../browser/userActions';
import { PDF_ERROR_EVENT_TYPE } from '../preview/previewControls';
import { test } from './fixtures';
import { returnToList } from './returnToList';

async function choosePdf(page: Page, buffer: Buffer): Promise<void> {
  await chooseFile(page, 'Choose PDF', {
    name: 'feeding.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
}

test('animal care', async ({ page, context, openLab, captureScreen }) => {
  await openLab();
  await openSection(page, 'Animal care');
  await page.getByText('Deaths by month').waitFor();
  await captureScreen('animal-care');
  await page.getByRole('link', { name: /^Total, All deaths/ }).scrollIntoViewIfNeeded();
  await captureScreen('animal-care-deaths');
  await page
    .getByRole('link', { name: /fish used/ })
    .first()
    .click();
  await captureScreen('animal-care-stocks');
  await pressButton(page, 'Back');
  await page
    .getByRole('link', { name: /deaths this period/ })
    .first()
    .click();
  await page.getByRole('radio', { name: /^All deaths/ }).waitFor();
  await captureScreen('animal-care-events');
  await pressButton(page, 'Back');
  await pressButton(page, 'Export report');
  await captureScreen('animal-care-export');
  await pressButton(page, 'Close');
  await pressButton(page, 'See stocks');
  await captureScreen('animal-care-without-protocol');
  await pressButton(page, 'Back');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await captureScreen('animal-care-custom-period');
  await pressButton(page, 'Close');

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Quarter' }).click();
  await page
    .getByText(/^Last sync/)
    .first()
    .waitFor();
  await captureScreen('animal-care-offline');
});

test('many protocols, as a member', async ({ page, context, openLab, captureScreen }) => {
  const lab = new TestLab({ now: new Date().toISOString() });
  const title =
    'AUP-0098 Genetic and pharmacological dissection of cardiac regeneration in adult zebrafish';
  const fields = { kind: 'animalProtocol', approvedFishLimit: 1_200 } as const;
  const { protocolId } = lab.runCommand(saveProtocol, {
    ...fields,
    title,
    validUntil: lab.getDate(-3),
    fileRef: lab.generateId(),
    fileName: 'Approval.pdf',
  });
  lab.addStockedTank({ protocolId, count: 1_260 });
  for (let number = 1; number <= 8; number++)
    lab.runCommand(saveProtocol, { ...fields, title: `AUP-030${number} Line maintenance` });
  await openLab('member', lab);

  await openSection(page, 'Animal care');
  await page.getByText('Deaths by cause').waitFor();
  await captureScreen('animal-care-expired');
  await page.getByRole('link', { name: /^Total, All deaths/ }).scrollIntoViewIfNeeded();
  await captureScreen('animal-care-many');
  await page.getByRole('link', { name: /^Total, All deaths/ }).click();
  await page.getByText('None in this period').waitFor();
  await captureScreen('animal-care-events-empty');
  await pressButton(page, 'Back');
  await page
    .getByRole('link', { name: /fish used/ })
    .last()
    .click();
  await page.getByText('No fish used yet').waitFor();
  await captureScreen('animal-care-stocks-empty');
  await pressButton(page, 'Back');

  await page.getByRole('link', { name: title }).first().click();
  await captureScreen('protocol-expired');
  await context.setOffline(true);
  await pressButton(page, /^Approval.pdf/);
  await page.getByText('Not downloaded yet').waitFor();
  await captureScreen('protocol-pdf-not-downloaded');
});

test('reading protocols', async ({ page, demoLab, openLab, captureScreen }) => {
  const fileRef = demoLab.generateId();
  demoLab.runCommand(saveProtocol, { title: 'Fin clipping', kind: 'procedure', fileRef });
  await openLab();
  await openSection(page, 'Protocols & SOPs');
  await captureScreen('protocols');
  await pressButton(page, /Fin clipping/);
  await page.getByText('Not uploaded yet').waitFor();
  await captureScreen('protocol-pdf-not-uploaded');
  await returnToList(page);
  await fillSearch(page, 'water');
  await pressButton(page, /Water testing/);
  await captureScreen('protocol-reader');
  await returnToList(page);
  await fillSearch(page, '');
  await pressButton(page, /Heart and vessel/);
  await captureScreen('protocol-detail');
  await pressButton(page, 'More actions');
  await captureScreen('protocol-menu');
  await pressButton(page, /Move to protocol/);
  await pressButton(page, /^New protocol:/);
  await pressButton(page, /Tumour/);
  await captureScreen('protocol-move');
  await pressButton(page, /^Move [\d,]+ fish/);
  await captureScreen('protocol-move-confirm');
});

test('writing protocols', async ({ page, context, openLab, captureScreen }) => {
  const pdfPage = await context.newPage();
  await pdfPage.setContent('<h1>Feeding</h1><p>Feed adults twice a day.</p>');
  const pdf = await pdfPage.pdf();
  await pdfPage.close();

  await openLab('manager', new TestLab({ now: new Date().toISOString() }));
  await openSection(page, 'Animal care');
  await captureScreen('animal-care-empty');
  await openSection(page, 'Transfers');
  await captureScreen('transfers-empty');
  await openSection(page, 'Protocols & SOPs');
  await captureScreen('protocols-empty');
  await pressButton(page, 'New document');
  await pressButton(page, /Start from a template/);
  await captureScreen('protocol-templates');
  await pressButton(page, /Daily health check/);
  await captureScreen('protocol-form');
  await pressButton(page, /Start from a template/);
  await pressButton(page, /Daily health check/);
  await page.getByText('Replace the text?').waitFor();
  await captureScreen('protocol-template-replace');
  await pressButton(page, 'Cancel');
  await page.getByRole('radio', { name: 'Animal protocol' }).click();
  await choosePdf(page, Buffer.from('Plain text'));
  await page.getByRole('radio', { name: 'Preview' }).click();
  await captureScreen('protocol-form-preview');

  await page.getByRole('radio', { name: 'Write' }).click();
  await page.getByRole('radio', { name: 'SOP' }).click();
  await fillField(page, 'Text', '');
  await choosePdf(page, pdf);
  await getButton(page, 'Remove PDF').waitFor();
  await context.setOffline(true);
  await pressButton(page, 'Save');
  await page.getByText('Waiting to upload.').waitFor();
  // The browser's PDF viewer does not report when it has drawn the page.
  await page.waitForTimeout(4_000);
  await captureScreen('protocol-pdf-waiting');

  const upload = new Promise<Route>((resolve) => void context.route('**/files/*', resolve));
  await context.setOffline(false);
  await page.getByText('Uploading this PDF').waitFor();
  await captureScreen('protocol-pdf-uploading');
  await (await upload).abort();
  await context.route('**/files/*', (route) => route.abort());
  await page.getByText('The upload did not finish.').waitFor();
  await captureScreen('protocol-pdf-upload-failed');

  await page.evaluate((type) => dispatchEvent(new Event(type)), PDF_ERROR_EVENT_TYPE);
  await page.getByText('This PDF cannot be shown').waitFor();
  await captureScreen('protocol-pdf-unreadable');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete document');
  await page.getByText('Delete this document?').waitFor();
  await captureScreen('protocol-delete');
});

test('protocol warnings', async ({ page, openLab, captureScreen }) => {
  const lab = new TestLab({ now: new Date().toISOString() });
  lab.runCommand(saveProtocol, { title: 'Colony', kind: 'animalProtocol', approvedFishLimit: 20 });
  addPendingExport(lab, lab.addStockedTank({ code: 'S-1' }).stock.id, 5);
  await openLab('manager', lab);
  await openSection(page, 'Stocks');
  await pressButton(page, /S-1/);
  await pressButton(page, 'More actions');
  await pressButton(page, /Move to protocol/);
  await captureScreen('protocol-move-pending-export');
  await pressButton(page, 'Back');
  await returnToList(page);
  await pressButton(page, 'Add a stock');
  await fillField(page, 'Number of fish', '25');
  await pressButton(page, /^Protocol:/);
  await pressButton(page, 'Colony');
  await captureScreen('add-stock-over-limit');
});

test('transfers', async ({ page, openLab, captureScreen }) => {
  await openLab();
  await openSection(page, 'Transfers');
  await captureScreen('transfers');
  await pressButton(page, 'New import');
  await captureScreen('transfer-import-form');
  await pressButton(page, 'Back');
  await pressButton(page, 'New export');
  await pressButton(page, 'Save export');
  await captureScreen('transfer-export-form-errors');
  await pressButton(page, 'Back');
  await pressButton(page, /Northfield.*Pending/);
  await captureScreen('transfer-pending');
  await pressButton(page, 'Cancel export');
  await captureScreen('transfer-cancel');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Mark as shipped');
  await captureScreen('transfer-ship');
  await pressButton(page, 'Back');
  await getButton(page, 'Mark as shipped').waitFor();
  await returnToList(page);
  await pressButton(page, /Stock Centre.*Pending/);
  await pressButton(page, 'Mark as received');
  const countField = page.getByRole('textbox', { name: 'Fish alive' }).first();
  await countField.fill('90');
  await pressButton(page, 'Complete import');
  await captureScreen('transfer-receive-excess');
  await pressButton(page, 'Cancel');
  await countField.fill('9');
  await getButton(page, 'None arrived').last().click();
  await captureScreen('transfer-receive');
  await pressButton(page, 'Complete import');
  await captureScreen('transfer-received');
});

test('export of more fish than are left', async ({ page, openLab, captureScreen }) => {
  const lab = new TestLab({ now: new Date().toISOString() });
  const { stock, tank } = lab.addStockedTank({ count: 10 });
  addPendingExport(lab, stock.id, 10);
  lab.runCommand(logDeath, { tankId: tank.id, count: 2 });
  await openLab('manager', lab);
  await openSection(page, 'Animal care');
  await page.getByText('Add an approved protocol').waitFor();
  await captureScreen('animal-care-no-protocols');
  await openSection(page, 'Transfers');
  await pressButton(page, /Stock Centre.*Pending/);
  await pressButton(page, 'Mark as shipped');
  await pressButton(page, 'Complete export');
  await page.getByText('This stock now has only 8 fish.').waitFor();
  await captureScreen('transfer-ship-shortfall');
});
