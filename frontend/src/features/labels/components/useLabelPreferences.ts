import { getPaperSize } from '@tankside/domain/exports';
import { SHEET_FORMAT_IDS } from '@tankside/domain/labels';
import { useEffect, useState } from 'react';

import { useAdapters } from '@/device';
import { useLab } from '@/hooks';

import {
  readLabelPreferences,
  writeLabelPreferences,
  type LabelPreferences,
} from '../services/labelPreferences';

/** Returns the last choice on this device; `preferences` is undefined until it has been read. */
export function useLabelPreferences() {
  const { storage } = useAdapters();
  const defaultFormatId = SHEET_FORMAT_IDS[getPaperSize(useLab().timeZone)];
  const [preferences, setPreferences] = useState<LabelPreferences>();

  useEffect(() => {
    void readLabelPreferences(storage).then((storedPreferences) =>
      setPreferences(storedPreferences ?? { formatId: defaultFormatId, barcodeKind: 'qr' }),
    );
  }, [storage, defaultFormatId]);

  function savePreferences(nextPreferences: LabelPreferences) {
    setPreferences(nextPreferences);
    void writeLabelPreferences(storage, nextPreferences);
  }

  return { preferences, savePreferences };
}
