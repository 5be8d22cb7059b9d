import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useFeedback, type Confirmation } from '@/components/ui';

import type { FormSubmission } from './useSaveForm';

const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

type GuardedForm = Pick<FormSubmission, 'isDirty' | 'hasSaved'>;

/** Returns a function that runs `leave`, after asking if `form` has unsaved input. */
export function useDiscardGuard(form: GuardedForm) {
  const { requestConfirmation } = useFeedback();
  return async function confirmAndLeave(leave: () => void): Promise<void> {
    if (!form.isDirty || form.hasSaved() || (await requestConfirmation(DISCARD_CONFIRMATION)))
      leave();
  };
}

/** Asks before the screen is left, by any means, while `form` has unsaved input. */
export function useScreenDiscardGuard(form: GuardedForm): void {
  const navigation = useNavigation();
  const confirmAndLeave = useDiscardGuard(form);
  usePreventRemove(
    form.isDirty,
    ({ data }) => void confirmAndLeave(() => navigation.dispatch(data.action)),
  );
}
