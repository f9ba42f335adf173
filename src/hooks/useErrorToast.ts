import { getErrorMessage } from '@/api/errorMessage';
import { useToast } from '@/components/feedback/useToast';

/** Returns a function that shows the translated message of `error` in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return (error) => showToast({ message: getErrorMessage(error), icon: 'alert-circle-outline' });
}
