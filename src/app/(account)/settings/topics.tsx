export { TopicsScreen as default } from '@/features/profile/topics-screen';
