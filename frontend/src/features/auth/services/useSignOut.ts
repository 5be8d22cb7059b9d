import { SAVE_ERROR_MESSAGES } from '@/components/form';
import { useFeedback } from '@/components/ui';
import { useAppDispatch } from '@/hooks';
import { signOut } from '@/store';

/** Returns a function that ends the session, and reports a failure in a snackbar. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const { showSnackbar } = useFeedback();
  return async () => {
    const result = await dispatch(signOut());
    if (!result.ok) showSnackbar(SAVE_ERROR_MESSAGES[result.errorCode]);
  };
}
