import { describeReadFailure } from '@tankside/domain/spreadsheetImport';
import { useState } from 'react';

import { useFileTask } from '@/components/export';
import { DividedRows, ListRow, LoadingView, Notice, Panel } from '@/components/ui';
import { useAdapters } from '@/device';
import { waitForRender } from '@/services/timeSlicing';

import { createDraft, type ImportDraft } from '../services/importDraft';
import { IMPORT_MIME_TYPES, readImportFile } from '../services/readImportFile';
import { ExampleTable } from './ExampleTable';
import { HeroPanel } from './HeroPanel';
import { ImportPage } from './ImportPage';
import { PlaceTanksRow } from './PlaceTanksRow';

export function FileStep({ onRead }: { onRead: (draft: ImportDraft) => void }) {
  const { fileExchange } = useAdapters();
  const { runningTaskName, runTask } = useFileTask<'read'>();
  const [pendingFileName, setPendingFileName] = useState<string>();
  const [refusal, setRefusal] = useState<{ title: string; message: string }>();

  async function pickFile() {
    const file = await fileExchange.pickFile(IMPORT_MIME_TYPES);
    if (!file) return;
    setPendingFileName(file.name);
    await waitForRender();
    const result = await readImportFile(file).finally(() => setPendingFileName(undefined));
    if (result.ok) onRead(createDraft(file.name, result.value, result.value[0]));
    else setRefusal({ title: `Cannot import ${file.name}.`, message: describeReadFailure(result) });
  }

  const action = {
    label: 'Choose a file',
    icon: 'folder-open-outline',
    isBusy: runningTaskName !== null,
    onPress: () => void runTask('read', 'Could not open the file', pickFile),
  } as const;

  if (pendingFileName !== undefined) {
    return (
      <ImportPage stepName="File" isNarrow action={action}>
        <LoadingView label={`Reading ${pendingFileName}…`} />
      </ImportPage>
    );
  }
  return (
    <ImportPage stepName="File" isNarrow action={action}>
      {refusal && <Notice tone="error" {...refusal} />}
      <PlaceTanksRow />
      <HeroPanel
        icon="document-text-outline"
        title="Bring in your tank list"
        message="An Excel, CSV or TSV file with one row per tank, up to 20,000 rows and 10 MB."
      >
        <ExampleTable />
      </HeroPanel>
      <Panel padding="rows" gap="none">
        <DividedRows>
          <ListRow
            icon="checkmark"
            title="Three columns are enough"
            subtitle="Strain, birth date and number of fish, under any names"
          />
          <ListRow
            icon="add"
            title="The rest comes along"
            subtitle="Labels, positions, sexes, parents, owners, protocols, deaths and notes"
          />
          <ListRow
            icon="shield-checkmark-outline"
            title="You review it first"
            subtitle="Importing a file again creates nothing twice"
          />
        </DividedRows>
      </Panel>
    </ImportPage>
  );
}
