export { FindWalkScreen as default } from '@/features/planner/presentation/find-walk-screen';
