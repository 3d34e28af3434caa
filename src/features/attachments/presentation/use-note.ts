import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';

export function useNote(recordId: string | undefined): string | undefined {
  return useChallengeStore((state) =>
    recordId === undefined ? undefined : state.history.notes.get(recordId)
  );
}
