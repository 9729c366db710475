export { TimezoneScreen as default } from '@/features/profile/timezone-screen';
