import {
  FILE_TOO_LARGE,
  IMPORT_MAX_BYTES,
  type ImportReport,
} from '@guard/core/schemas/guardImport';
import { useState } from 'react';
import { translateMessage } from '../../i18n/translateMessage';
import { membersApi } from '../../redux/endpoints/members';
import { hasCode } from '../../services/api/ApiError';
import { toBase64 } from '../../services/base64';
import { filePicker } from '../../services/device/pickFile';

const EXTENSIONS = ['.xlsx', '.csv', '.tsv', '.txt'];

interface Upload {
  fileName: string;
  fileBase64: string;
}

/** A list is checked first, and saved only as it was shown. */
export function useGuardImport(onSaved: (report: ImportReport) => void) {
  const [preview] = membersApi.usePreviewImportMutation();
  const [importGuards] = membersApi.useImportGuardsMutation();
  const [checked, setChecked] = useState<{
    upload: Upload;
    report: ImportReport;
  }>();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>();

  async function run(work: () => Promise<void>) {
    setBusy(true);
    setError(undefined);
    await work().catch(setError);
    setBusy(false);
  }

  const show = async (upload: Upload) =>
    setChecked({ upload, report: await preview(upload).unwrap() });

  const check = (
    fileName: string,
    size: number,
    read: () => Promise<ArrayBuffer>,
  ) =>
    size > IMPORT_MAX_BYTES
      ? setError(translateMessage(FILE_TOO_LARGE))
      : run(async () => show({ fileName, fileBase64: toBase64(await read()) }));

  async function checkFile() {
    const file = await filePicker?.pick(EXTENSIONS);
    if (file) {
      await check(file.name, file.size, () => file.arrayBuffer());
    }
  }

  function checkText(name: string, text: string) {
    const bytes = new TextEncoder().encode(text);
    return check(name, bytes.length, async () => bytes.buffer);
  }

  async function save({ upload, report }: NonNullable<typeof checked>) {
    try {
      const saved = await importGuards({
        ...upload,
        revision: report.revision,
      }).unwrap();
      if (saved.problemCount > 0) {
        setChecked({ upload, report: saved });
      } else {
        onSaved(saved);
      }
    } catch (failure) {
      if (hasCode(failure, 'changed')) {
        await show(upload);
      }
      throw failure;
    }
  }

  function startAgain() {
    setChecked(undefined);
    setError(undefined);
  }

  return {
    checked,
    busy,
    error,
    checkFile: filePicker && checkFile,
    checkText,
    save: () => checked && run(() => save(checked)),
    startAgain,
  };
}
