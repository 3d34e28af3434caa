export { UnlockScreen as default } from '@/features/billing/presentation/unlock-screen';
