export { NotFoundScreen as default } from '@/core/components/not-found-screen';
