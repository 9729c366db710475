export { PostScreen as default } from '@/features/queue/post-screen';
