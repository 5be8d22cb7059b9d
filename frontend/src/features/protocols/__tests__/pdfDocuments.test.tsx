import { pressButton } from '@tankside/dev/userActions';
import { MAX_FILE_BYTES } from '@tankside/domain/api';
import { TestLab } from '@tankside/domain/testing';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { addDocument, openNewDocument, openProtocols } from './protocolActions';

const PDF_BYTES = new TextEncoder().encode('%PDF-1.7\n');

async function openListWithPdf({ isUploaded }) {
  const lab = new TestLab();
  const { fileRef } = addDocument(lab, { fileRef: lab.generateId() });
  const { server } = await openProtocols(lab);
  if (isUploaded) server.lab.storeFile(fileRef, PDF_BYTES);
  return server;
}

it.each([
  ['is not a PDF', () => 'Plain text', /This file is not a PDF/],
  ['is oversized', () => new Uint8Array(MAX_FILE_BYTES + 1), /This file is larger than 25 MB/],
])('refuses a file that %s', async (_description, createContent, expectedMessage) => {
  const { adapters } = await openNewDocument();
  adapters.fileExchange.queuePickedFile('feeding.pdf', createContent());

  await pressButton('Choose PDF');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('shows a PDF that was saved offline as waiting to upload', async () => {
  const { adapters, server } = await openNewDocument();
  await act(async () => server.setFailure('unreachable'));
  adapters.fileExchange.queuePickedFile('feeding.pdf', PDF_BYTES);

  await pressButton('Choose PDF');
  await pressButton('Save');

  expect(await screen.findByLabelText('PDF document')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to upload.')).toBeOnTheScreen();
});

it('keeps the PDF through an edit', async () => {
  await openListWithPdf({ isUploaded: true });
  await pressButton('Feeding');

  await pressButton('Edit');
  await pressButton('Save');

  expect(await screen.findByLabelText('PDF document')).toBeOnTheScreen();
});

it('says that the author has not uploaded it yet', async () => {
  await openListWithPdf({ isUploaded: false });

  await pressButton('Feeding');

  expect(await screen.findByText('Not uploaded yet')).toBeOnTheScreen();
});

it('downloads it once the server can be reached again', async () => {
  const server = await openListWithPdf({ isUploaded: true });
  await act(async () => server.setFailure('unreachable'));
  await pressButton('Feeding');
  await screen.findByText('Not downloaded yet');

  server.setFailure(null);
  await pressButton('Try again');

  expect(await screen.findByLabelText('PDF document')).toBeOnTheScreen();
});

it('says that the viewer cannot read it', async () => {
  await openListWithPdf({ isUploaded: true });
  await pressButton('Feeding');

  await fireEventAsync(await screen.findByLabelText('PDF document'), 'error');

  expect(await screen.findByText('This PDF cannot be shown')).toBeOnTheScreen();
});
