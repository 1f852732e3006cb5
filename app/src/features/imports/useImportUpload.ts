import { MINUTE_MS } from '@reading-habit/core/dates';
import { ApiError, isTransientError } from '@reading-habit/core/errors';
import type { AmbiguousDate } from '@reading-habit/core/imports/contract';
import { MAX_IMPORT_BYTES, type DateOrder } from '@reading-habit/core/imports/rules';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { readFileBytes } from '../../device/fileBytes';
import { pickFile, type PickedFile } from '../../device/pickFile';
import { useBackend } from '../../services/hooks';
import { createQueryFilter } from '../../services/queryKeys';
import { createUploadFetch } from '../../services/uploadFetch';
import { showErrorToast } from '../../ui/toast';
import { messages } from './messages';
import { openImportReport } from './navigation';

const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

export interface ImportUpload {
  progress: { fileName: string; percent: number } | null;
  errorMessage: string | null;
  /** Set while the reader has yet to say whether the file's dates put the day or the month first. */
  ambiguousDate: AmbiguousDate | undefined;
  chooseFile(): void;
  resend(dateOrder: DateOrder): void;
  cancel(): void;
}

/** The server words its refusal of a file for the reader. */
function describeError(error: Error): string {
  return error instanceof ApiError && !isTransientError(error)
    ? error.message
    : messages.uploadFailed;
}

/** Sends a file that the reader picks, and opens its report once the import has started. */
export function useImportUpload(): ImportUpload {
  const { api } = useBackend();
  const queryClient = useQueryClient();
  const [percent, setPercent] = useState(0);
  const { data, error, isPending, variables, mutate, reset } = useMutation({
    async mutationFn({ file, dateOrder }: { file: PickedFile; dateOrder?: DateOrder }) {
      if ((file.size ?? 0) > MAX_IMPORT_BYTES) {
        throw new ApiError('payload_too_large', messages.fileTooLarge);
      }
      const { id } = await api.startImport(
        { fileName: file.name, dateOrder },
        {
          file: await readFileBytes(file.uri),
          fetch: createUploadFetch(setPercent),
          timeoutMs: UPLOAD_TIMEOUT_MS,
        },
      );
      return api.getImport({ importId: id });
    },
    onSettled: () => void queryClient.invalidateQueries(createQueryFilter('listImports')),
  });

  function sendFile(file: PickedFile, dateOrder?: DateOrder): void {
    setPercent(0);
    mutate(
      { file, dateOrder },
      {
        onSuccess(report) {
          if (report.error?.code !== 'ambiguous_dates') openImportReport(report.id);
        },
      },
    );
  }

  return {
    progress: isPending ? { fileName: variables.file.name, percent } : null,
    errorMessage: error && describeError(error),
    ambiguousDate: data?.error?.example,
    chooseFile() {
      pickFile().then(
        (file) => file && sendFile(file),
        () => showErrorToast(messages.pickFailed),
      );
    },
    resend: (dateOrder) => variables && sendFile(variables.file, dateOrder),
    cancel: reset,
  };
}
