import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { useAndroidBack } from '@/utils/use-android-back';

const STEP_NAMES = ['identity', 'topics', 'experience'] as const;
export type StepName = (typeof STEP_NAMES)[number];

interface OnboardingStepProps {
  name: StepName;
  footer: ReactNode;
  onBack(): void;
}

export function OnboardingStep({
  name,
  footer,
  onBack,
  children,
}: PropsWithChildren<OnboardingStepProps>): ReactElement {
  const { t } = useTranslation('onboarding');

  useAndroidBack(name !== STEP_NAMES[0], onBack);

  return (
    // The key starts each step scrolled to the top.
    <Screen key={name} header={<StepHeader name={name} onBack={onBack} />} footer={footer}>
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {t(`${name}.title`)}
        </Text>
        <Text variant="callout" color="textSecondary">
          {t(`${name}.message`)}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

function StepHeader({ name, onBack }: { name: StepName; onBack(): void }): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const colors = useColors();
  const step = STEP_NAMES.indexOf(name) + 1;
  const progress = { step, stepCount: STEP_NAMES.length };

  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('common:back')} onPress={onBack} />
      <View aria-hidden style={styles.segments}>
        {STEP_NAMES.map((stepName, index) => (
          <View
            key={stepName}
            style={[
              styles.segment,
              { backgroundColor: index < step ? colors.accent : colors.surfaceRaised },
            ]}
          />
        ))}
      </View>
      <Text
        variant="footnoteStrong"
        color="textSecondary"
        tabular
        aria-label={t('progressLabel', progress)}>
        {t('progress', progress)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.md,
  },
  segments: { flex: 1, flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill },
  introduction: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
