export { CallbackScreen as default } from '@/features/channels/callback-screen';
