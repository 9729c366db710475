import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Logo } from '@/components/logo';
import { Screen } from '@/components/screen';

/** Shown until it is known which screen the account starts on. */
export function LaunchScreen(): ReactElement {
  return (
    <Screen scrollable={false} contentStyle={styles.content}>
      <Logo />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
