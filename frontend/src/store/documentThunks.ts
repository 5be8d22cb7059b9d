import { createFailure } from '@tankside/domain/commands';
import {
  saveProtocol,
  type ProtocolErrorCode,
  type ProtocolInput,
} from '@tankside/domain/protocols';

import type { PickedFile } from '@/device';
import { RequestError } from '@/services/api/requestErrors';
import type { UploadStatus } from '@/services/documents/DocumentSync';
import type { SaveResult } from '@/services/result';
import { ignoreStorageError, wrapStorageErrors } from '@/services/storage/errors';

import type { AppThunk } from './createAppStore';
import { selectLab, selectLabState } from './labSelectors';
import { runCommand } from './labThunks';
import type { RootState } from './rootState';
import { getRequestResult, getStorageResult, type RequestResult } from './thunkResults';

export interface OpenedPdf {
  uri: string;
  /** Whether the lab has a server that may not have the file yet. */
  needsUpload: boolean;
}

export function selectUploadStatus(state: RootState, fileRef: string): UploadStatus | undefined {
  return state.uploadStatuses[fileRef];
}

/** Saves a protocol. `pickedPdf` is stored first, so that no record names a file that is missing. */
export function saveDocument(
  input: ProtocolInput,
  pickedPdf?: PickedFile,
): AppThunk<SaveResult<ProtocolErrorCode, { protocolId: string }>> {
  return async (dispatch, getState, { documents, generateId }) => {
    const previousFileRef = selectLabState(getState()).protocol.get(input.protocolId)?.fileRef;
    const newFile = pickedPdf && { fileRef: generateId() };
    if (newFile) {
      const writeResult = await getStorageResult(
        wrapStorageErrors(() => pickedPdf.readBytes()).then((bytes) =>
          documents.files.writePdf(newFile.fileRef, bytes),
        ),
      );
      if (!writeResult.ok) return createFailure('storageFailed');
    }

    const result = await dispatch(runCommand(saveProtocol, { ...input, ...newFile }));
    if (result.ok && previousFileRef) await dispatch(deleteUnusedSoloPdf(previousFileRef));
    if (!result.ok && newFile)
      await documents.files.deletePdf(newFile.fileRef).catch(ignoreStorageError);
    return result;
  };
}

/** With a server, `DocumentSync` removes an unused file once the server has it. */
export function deleteUnusedSoloPdf(fileRef: string): AppThunk<void> {
  return async (_dispatch, getState, { documents }) => {
    const protocols = selectLabState(getState()).protocol.getAll();
    const isUsed = protocols.some((protocol) => protocol.fileRef === fileRef);
    if (isUsed || selectLab(getState()).mode !== 'solo') return;
    await documents.files.deletePdf(fileRef).catch(ignoreStorageError);
  };
}

/** Downloads the file unless the device has it. `notFound` means that it was not uploaded yet. */
export function openPdf(fileRef: string): AppThunk<RequestResult<OpenedPdf>> {
  return (_dispatch, _getState, { documents, device }) =>
    getRequestResult(async () => {
      const { files } = documents;
      const account = device.findSessionAccount();
      let uri = await files.getPdfUri(fileRef);
      if (uri === null && account) {
        await documents.downloadPdf(account, fileRef);
        uri = await files.getPdfUri(fileRef);
      }
      if (uri === null) throw new RequestError('notFound', `file ${fileRef} is not on the device`);
      if (!account) return { uri, needsUpload: false };

      const receipts = await files.listReceipts(account.labId);
      return { uri, needsUpload: !receipts.includes(fileRef) };
    });
}
