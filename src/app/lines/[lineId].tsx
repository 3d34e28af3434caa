export { LineDetailScreen as default } from '@/features/line-detail/presentation/line-detail-screen';
