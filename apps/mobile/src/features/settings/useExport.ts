import { useCreateExportLink } from '../../api/account';
import { getErrorText } from '../../api/errorText';
import { showToast } from '../../components';
import { openUrl } from '../../navigation/openUrl';

/** Hands the ZIP of all memories to the browser, which can download it in the background. */
export function useExport(): { startExport(): void; isPending: boolean } {
  const { mutate, isPending } = useCreateExportLink();
  return {
    isPending,
    startExport: () =>
      mutate(undefined, {
        onSuccess: ({ url }) => openUrl(url),
        onError: (error) => showToast({ message: getErrorText(error) }),
      }),
  };
}
