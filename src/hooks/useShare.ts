import { useDependencies } from '@/contexts/DependencyProvider';
import type { ShareSheet } from '@/services/shareSheet';

import { useSnackbar } from './useSnackbar';

/** Runs an action on the share sheet and tells the user when it fails. */
export function useShare(): (action: (shareSheet: ShareSheet) => Promise<void>) => void {
  const { shareSheet } = useDependencies();
  const showSnackbar = useSnackbar();
  return (action) => {
    action(shareSheet).catch(() => showSnackbar({ text: 'Couldn’t open sharing. Try again.' }));
  };
}
