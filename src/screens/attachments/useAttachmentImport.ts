import { useEffect, useRef, useState } from 'react';
import type { Attachment } from '../../core/chats/Message';
import { FileError } from '../../core/files/FileError';
import type { FilePicker } from '../../core/files/FilePlatform';
import { useServices } from '../services/useServices';

export interface ImportFailure {
  title: string;
  description: string;
  isPermissionDenied: boolean;
}

interface AttachmentImport {
  /** The source whose picker is open or whose files are being read. */
  activeSource: keyof FilePicker | null;
  failures: ImportFailure[];
  clearFailures(): void;
  importFrom(source: keyof FilePicker): Promise<void>;
}

function describeFailure(title: string, error: unknown): ImportFailure {
  const fileError = error instanceof FileError ? error : null;
  return {
    title,
    description:
      fileError?.userMessage ?? 'Check that your phone has free storage, then try again.',
    isPermissionDenied: fileError?.kind === 'camera_denied',
  };
}

/** A refused file does not stop the others. `onComplete` is called when all were attached. */
export function useAttachmentImport(
  onAttach: (attachments: Attachment[]) => void,
  onComplete: () => void,
): AttachmentImport {
  const { attachments } = useServices();
  const [activeSource, setActiveSource] = useState<keyof FilePicker | null>(null);
  const [failures, setFailures] = useState<ImportFailure[]>([]);
  // The draft can change during an import, and an earlier `onAttach` would overwrite that change.
  const onAttachRef = useRef(onAttach);
  useEffect(() => {
    onAttachRef.current = onAttach;
  });

  async function importFrom(source: keyof FilePicker): Promise<void> {
    if (activeSource) return;
    setActiveSource(source);
    const imported: Attachment[] = [];
    const newFailures: ImportFailure[] = [];
    const files = await attachments.pickFiles(source).catch((error: unknown) => {
      newFailures.push(
        describeFailure(
          source === 'takePhoto' ? 'Couldn’t open the camera' : 'Couldn’t get that file',
          error,
        ),
      );
      return [];
    });
    for (const file of files) {
      try {
        imported.push(await attachments.importAttachment(file));
      } catch (error) {
        newFailures.push(describeFailure(`Couldn’t attach ${file.name}`, error));
      }
    }
    setActiveSource(null);
    setFailures(newFailures);
    if (imported.length === 0) return;
    onAttachRef.current(imported);
    if (newFailures.length === 0) onComplete();
  }

  return { activeSource, failures, clearFailures: () => setFailures([]), importFrom };
}
