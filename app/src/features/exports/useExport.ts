import { MINUTE_MS } from '@reading-habit/core/dates';
import {
  EXPORT_FILE_NAMES,
  exportEndpoints,
  type ExportName,
} from '@reading-habit/core/exports/contract';
import { useMutation } from '@tanstack/react-query';
import { saveFile } from '../../device/saveFile';
import { useBackend, useIsOnline } from '../../services/hooks';
import { showErrorToast } from '../../ui/toast';
import { messages } from './messages';

const DOWNLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

/** Downloads an export and hands it to the device to save or share. */
export function useExport(name: ExportName): { isExporting: boolean; startExport(): void } {
  const { api } = useBackend();
  const isOnline = useIsOnline();
  const { isPending, mutate } = useMutation({
    async mutationFn() {
      const content = await api[name]({}, { timeoutMs: DOWNLOAD_TIMEOUT_MS });
      await saveFile(EXPORT_FILE_NAMES[name], exportEndpoints[name].download, content);
    },
    onError: () => showErrorToast(isOnline ? messages.failed : messages.offline),
  });
  return {
    isExporting: isPending,
    startExport() {
      if (!isPending) mutate();
    },
  };
}
