import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { maxFontScales, radii, sizes, spacing, useLayout } from '@/theme';

import type { Action } from './ActionButton';
import { announceMessage } from './announcements';
import { ConfirmDialog, type Confirmation } from './ConfirmDialog';
import { useKeyboardHeight } from './keyboardHooks';
import { OverlayHost } from './Overlay';

const SNACKBAR_DURATION_MS = 4_000;
const ACTION_SNACKBAR_DURATION_MS = 8_000;

/** Each clears the footer buttons, so that a second tap on Save cannot hit Undo. */
const SNACKBAR_OFFSET = 128;
const WIDE_SNACKBAR_OFFSET = 96;
const KEYBOARD_SNACKBAR_OFFSET = 80;

interface Feedback {
  showSnackbar: (message: string, action?: Action) => void;
  hideSnackbar: () => void;
  /** Resolves to whether the user confirmed. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
}

interface SnackbarState {
  key: number;
  message: string;
  action: Action | undefined;
}

type ConfirmationRequest = Confirmation & { resolve: (isConfirmed: boolean) => void };

const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('useFeedback must be called inside FeedbackProvider');
  return feedback;
}

export function FeedbackProvider({ children }: { children: ReactNode }) {
  const { isWide, isLandscapePhone } = useLayout();
  const keyboardHeight = useKeyboardHeight();
  const [snackbar, setSnackbar] = useState<SnackbarState | null>(null);
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);

  const feedback = useMemo<Feedback>(
    () => ({
      showSnackbar(message, action) {
        announceMessage(message);
        // A new key restarts the snackbar's timer, and mounts its portal above any open sheet.
        setSnackbar((previous) => ({ key: (previous?.key ?? 0) + 1, message, action }));
      },
      hideSnackbar: () => setSnackbar(null),
      requestConfirmation: (confirmation) =>
        new Promise((resolve) => setRequest({ ...confirmation, resolve })),
    }),
    [],
  );

  function answerRequest(isConfirmed: boolean) {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  const windowOffset = isWide || isLandscapePhone ? WIDE_SNACKBAR_OFFSET : SNACKBAR_OFFSET;
  const snackbarOffset = Math.max(windowOffset, keyboardHeight + KEYBOARD_SNACKBAR_OFFSET);

  return (
    <FeedbackContext value={feedback}>
      <OverlayHost>
        {children}
        {snackbar && (
          <Portal key={snackbar.key}>
            <Snackbar
              visible
              accessibilityLiveRegion="none"
              maxFontSizeMultiplier={maxFontScales.default}
              duration={snackbar.action ? ACTION_SNACKBAR_DURATION_MS : SNACKBAR_DURATION_MS}
              action={
                snackbar.action && {
                  label: snackbar.action.label,
                  onPress: snackbar.action.onPress,
                  contentStyle: styles.snackbarAction,
                }
              }
              onDismiss={() => setSnackbar((current) => (current === snackbar ? null : current))}
              wrapperStyle={[styles.snackbarWrapper, { bottom: snackbarOffset }]}
              style={styles.snackbar}
            >
              {snackbar.message}
            </Snackbar>
          </Portal>
        )}
        {request && <ConfirmDialog {...request} onAnswer={answerRequest} />}
      </OverlayHost>
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  snackbarWrapper: { alignSelf: 'center', maxWidth: sizes.dialog },
  snackbar: { borderRadius: radii.card, marginHorizontal: spacing.lg },
  snackbarAction: { minHeight: sizes.touchTarget },
});
