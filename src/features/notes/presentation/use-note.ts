import { useHistoryStore } from '@/features/challenges/presentation/history-store';

export function useNote(recordId: string | undefined): string | undefined {
  return useHistoryStore((state) =>
    recordId === undefined ? undefined : state.history.notes.get(recordId)
  );
}
