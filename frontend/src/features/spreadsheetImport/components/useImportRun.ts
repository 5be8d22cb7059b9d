import {
  countBatchRows,
  importBatch,
  listImportBatches,
  type ImportPlan,
} from '@tankside/domain/spreadsheetImport';
import { useEffect, useRef, useState } from 'react';

import { getErrorMessage } from '@/components/form';
import { useRunCommand } from '@/hooks';
import { waitForRender } from '@/services/timeSlicing';

import { IMPORT_ERROR_MESSAGES } from '../services/importText';

type Outcome = { status: 'running' | 'finished' } | { status: 'stopped'; errorMessage?: string };

/** Saves `plan` batch by batch, until it is done, fails, is stopped or the component unmounts. */
export function useImportRun(plan: ImportPlan) {
  const runCommand = useRunCommand();
  const [savedRowCount, setSavedRowCount] = useState(0);
  const [outcome, setOutcome] = useState<Outcome>({ status: 'running' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;

    async function runBatches(): Promise<Outcome> {
      let rowCount = 0;
      for (const batch of listImportBatches(plan)) {
        await waitForRender();
        if (controller.signal.aborted) return { status: 'stopped' };
        const result = await runCommand(importBatch, batch);
        if (!result.ok) {
          const { message } = getErrorMessage(result.errorCode, IMPORT_ERROR_MESSAGES);
          return { status: 'stopped', errorMessage: message };
        }
        rowCount += countBatchRows(batch);
        setSavedRowCount(rowCount);
      }
      return { status: 'finished' };
    }

    void runBatches().then(setOutcome);
    return () => controller.abort();
  }, [plan, runCommand]);

  return { outcome, savedRowCount, stopRun: () => controllerRef.current?.abort() };
}
