export { WalkScreen as default } from '@/features/walk/presentation/walk-screen';
