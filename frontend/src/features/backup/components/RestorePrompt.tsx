import { Notice } from '@/components/ui';
import type { RestorePreviewResult } from '@/store';

import { REFUSAL_MESSAGES } from '../services/errorMessages';
import { RestoreSheet } from './RestoreSheet';

interface RestorePromptProps {
  result: RestorePreviewResult;
  onClose: () => void;
}

/** Asks whether to restore a valid backup, or says why the file was refused. */
export function RestorePrompt({ result, onClose }: RestorePromptProps) {
  if (result.ok) return <RestoreSheet preview={result.value} onClose={onClose} />;
  const { title, message } = REFUSAL_MESSAGES[result.errorCode];
  return <Notice tone="error" title={title} message={`${message} Nothing was changed.`} />;
}
