import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useShowToast } from '@/components/toast';
import { sumLengthsMs } from '@/features/editing/ranges';
import { TakeCover } from '@/features/takes/take-cover';
import type { LocalTake } from '@/features/takes/take-record';
import { useLocalTake } from '@/features/takes/use-takes';
import { useServices } from '@/services/services';
import { SPACING } from '@/theme/tokens';
import { formatDuration } from '@/utils/format-duration';

import { createExportPlan } from './export-plan';
import { StepProgress } from './step-progress';
import { useShareTake } from './use-share-take';

interface ShareSheetProps {
  takeId: string;
  isOpen: boolean;
  onClose(): void;
}

export function ShareSheet({ takeId, isOpen, onClose }: ShareSheetProps): ReactElement {
  const { t } = useTranslation('export');
  const take = useLocalTake(takeId);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('share.title')}>
      {take && <ShareOptions take={take} onClose={onClose} />}
    </Sheet>
  );
}

function ShareOptions({ take, onClose }: { take: LocalTake; onClose(): void }): ReactElement {
  const { t } = useTranslation(['export', 'common']);
  const { externalLinks } = useServices();
  const showToast = useShowToast();
  const plan = useMemo(() => createExportPlan(take), [take]);
  const { state, includesCaptions, start, cancel } = useShareTake(plan, (action) => {
    if (action === 'save') showToast({ message: t('share.saved') });
    onClose();
  });
  const duration = formatDuration(sumLengthsMs(plan.retainedRanges));

  return (
    <>
      <View style={styles.summary}>
        <TakeCover takeId={take.id} style={styles.cover} />
        <View style={styles.description}>
          <Text variant="headline" numberOfLines={2}>
            {take.question || t('share.untitled')}
          </Text>
          <Text color="textSecondary" tabular>
            {t(includesCaptions ? 'share.withCaptions' : 'share.withoutCaptions', { duration })}
          </Text>
        </View>
      </View>

      {plan.captionPages.length > 0 && !includesCaptions && state.status !== 'preparing' && (
        <Banner tone="info" icon={CloudOff} message={t('share.offline')} />
      )}
      {state.status === 'denied' && (
        <Banner
          tone="error"
          icon={Images}
          message={t('share.denied')}
          action={{
            label: t('share.openSettings'),
            onPress: () => void externalLinks.openSettings(),
          }}
        />
      )}
      {state.status === 'failed' && (
        <Banner
          tone="error"
          icon={CircleAlert}
          message={state.message}
          action={{ label: t('common:tryAgain'), onPress: () => void start(state.action) }}
        />
      )}

      {state.status === 'preparing' ? (
        <>
          <Card>
            <StepProgress step={state.step} />
          </Card>
          <Button variant="secondary" label={t('common:cancel')} onPress={cancel} />
        </>
      ) : (
        <>
          <Button icon={Share} label={t('share.share')} onPress={() => void start('share')} />
          <Button
            variant="secondary"
            icon={Download}
            label={t('share.save')}
            onPress={() => void start('save')}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  cover: { width: 54 },
  description: { flex: 1, gap: SPACING.xs },
});
