export { SavedPromptsScreen as default } from '@/features/feed/saved-prompts-screen';
