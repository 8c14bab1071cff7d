import { useServices } from '@/lib/services';
import { showToast } from '@/lib/toast';

/** Returns a function that opens `url` outside the app, or says that it cannot be opened. */
export function useOpenUrl(): (url: string | null) => void {
  const services = useServices();

  function showFailure(): void {
    showToast({ message: 'That link can’t be opened on this phone.' });
  }

  return (url) => {
    if (url === null) showFailure();
    else services.openUrl(url).catch(showFailure);
  };
}
