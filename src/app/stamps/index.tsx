export { StampsScreen as default } from '@/features/stamps/presentation/stamps-screen';
