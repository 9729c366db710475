import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { useServices } from '@/services/services';
import { useColors } from '@/theme/use-colors';

/** Replaces the app after a rendering error. It renders outside the root layout's providers. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { crashReporter } = useServices();
  const backgroundColor = useColors().background;

  useEffect(() => {
    crashReporter.reportError(error);
    // An error during start-up would otherwise stay behind the splash screen.
    void SplashScreen.hideAsync();
  }, [crashReporter, error]);

  return (
    <View style={[styles.screen, { backgroundColor }]}>
      <EmptyState
        icon={TriangleAlert}
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{ label: t('common:tryAgain'), onPress: retry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
