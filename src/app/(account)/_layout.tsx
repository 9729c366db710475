export { AccountLayout as default } from '@/features/navigation/account-layout';

// A deep link opens above the tabs, so that Back leads to them.
export const unstable_settings = { anchor: '(tabs)' };
