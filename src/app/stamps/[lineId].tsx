export { LineStampsScreen as default } from '@/features/stamps/presentation/line-stamps-screen';
