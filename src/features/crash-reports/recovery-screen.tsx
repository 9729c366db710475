export { ErrorBoundary as RecoveryScreen } from 'expo-router';
