import { useStores } from '@/contexts/DependencyProvider';
import type { SnackbarState } from '@/stores/snackbarStore';

export function useSnackbar(): SnackbarState['showSnackbar'] {
  return useStores().snackbar.getState().showSnackbar;
}
