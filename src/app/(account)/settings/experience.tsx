export { ExperienceScreen as default } from '@/features/profile/experience-screen';
