export { GuidelinesScreen as default } from '@/features/brand-check/guidelines-screen';
