export { ChallengeScreen as default } from '@/features/history/presentation/challenge-screen';
