export { RootLayout as default } from '@/features/navigation/root-layout';
export { RecoveryScreen as ErrorBoundary } from '@/features/crash-reports/recovery-screen';
