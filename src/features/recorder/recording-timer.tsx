import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Glass } from '@/components/glass';
import { Text } from '@/components/text';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { formatDuration } from '@/utils/format-duration';

import type { RecorderState } from './recorder-state';
import { MAX_DURATION_MS } from './recording-limits';
import { useElapsedMs } from './use-elapsed-ms';

const WARNING_REMAINING_MS = 15_000;

export function RecordingTimer({ state }: { state: RecorderState }): ReactElement {
  const { t } = useTranslation('recorder');
  const colors = useColors();
  const elapsedMs = useElapsedMs(state);
  const elapsed = formatDuration(elapsedMs);
  const limit = formatDuration(MAX_DURATION_MS);
  const isNearLimit = MAX_DURATION_MS - elapsedMs <= WARNING_REMAINING_MS;

  if (state.phase === 'saving') {
    return (
      <Glass role="status" style={styles.pill}>
        <Text variant="bodyStrong">{t('saving')}</Text>
      </Glass>
    );
  }
  return (
    <Glass accessible role="timer" aria-label={t('timer', { elapsed, limit })} style={styles.pill}>
      {state.phase === 'recording' && (
        <View style={[styles.dot, { backgroundColor: colors.accent }]} />
      )}
      <Text variant="bodyStrong" color={isNearLimit ? 'warning' : 'text'} tabular>
        {elapsed}
      </Text>
      <Text variant="bodyMedium" tabular style={styles.limit}>
        {`/ ${limit}`}
      </Text>
    </Glass>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
  limit: { opacity: 0.8 },
});
