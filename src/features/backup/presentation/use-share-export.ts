import type { TextFile } from '@/core/files/file-service';
import { useShare } from '@/core/files/use-share';
import { useToastStore } from '@/core/toast/toast-store';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';

/** The returned function shares `file`, and says if unreadable notes are missing from it. */
export function useShareExport(): (file: TextFile) => Promise<boolean> {
  const shareFile = useShare();
  const showToast = useToastStore((state) => state.showToast);
  const areNotesUnreadable = useChallengeStore(
    (state) => state.history.areNotesUnreadable
  );

  return async (file) => {
    const isShared = await shareFile((files) => files.shareText(file));
    if (isShared && areNotesUnreadable)
      showToast('info', 'backup.notesOmitted');
    return isShared;
  };
}
