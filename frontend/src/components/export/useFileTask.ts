import { useRef, useState } from 'react';

import { useFeedback } from '@/components/ui';
import { waitForRender } from '@/services/timeSlicing';

/** Runs one export or print task at a time, and reports a failure with the option to try again. */
export function useFileTask<TaskName extends string>() {
  const { showSnackbar } = useFeedback();
  const [runningTaskName, setRunningTaskName] = useState<TaskName | null>(null);
  // State would be stale for a second tap in the same frame.
  const isRunning = useRef(false);

  async function runTask(name: TaskName, failureMessage: string, task: () => Promise<void>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunningTaskName(name);
    try {
      await waitForRender();
      await task();
    } catch {
      showSnackbar(failureMessage, {
        label: 'Try again',
        onPress: () => void runTask(name, failureMessage, task),
      });
    } finally {
      isRunning.current = false;
      setRunningTaskName(null);
    }
  }

  return { runningTaskName, runTask };
}
