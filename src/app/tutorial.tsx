export { TutorialScreen as default } from '@/features/tutorial/presentation/tutorial-screen';
