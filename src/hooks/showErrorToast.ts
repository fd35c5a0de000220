import { getErrorMessage } from '../api/problemMessages';
import { showToast } from '../components';

/** The `onError` of a mutation that has no form to show its failure in. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { isError: true });
}
