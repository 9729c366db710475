import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { Toggle } from '@/components/toggle';
import { Touchable } from '@/components/touchable';
import { CaptionStylePreview } from '@/features/captions/caption-style-preview';
import { CAPTION_STYLES, type CaptionStyle } from '@/features/captions/presets';
import { useCoverUri } from '@/features/takes/take-cover';
import type { LocalTake } from '@/features/takes/take-record';
import { VIDEO_COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { playSelectionHaptic } from '@/utils/haptics';

import { PanelHeader } from './panel-header';
import type { EditHandler } from './use-edit-history';

const RING_WIDTH = 2;

export function CaptionsPanel({
  take,
  onEdit,
}: {
  take: LocalTake;
  onEdit: EditHandler;
}): ReactElement {
  const { t } = useTranslation('review');
  const colors = useColors();
  const coverUri = useCoverUri(take.id);
  const isSelected = (style: CaptionStyle) => take.captionsOn && style === take.captionStyle;
  const missingWordsNote = t(take.status === 'ready' ? 'captions.noSpeech' : 'captions.pending');

  function selectStyle(captionStyle: CaptionStyle): void {
    if (isSelected(captionStyle)) return;
    playSelectionHaptic();
    onEdit({ captionStyle, captionsOn: true });
  }

  return (
    <View>
      <PanelHeader
        title={t('panels.captions')}
        detail={take.words.length === 0 ? missingWordsNote : undefined}
        trailing={
          <Toggle
            label={t('panels.captions')}
            value={take.captionsOn}
            onChange={(captionsOn) => onEdit({ captionsOn })}
          />
        }
      />
      <View role="radiogroup" aria-label={t('captions.style')} style={styles.tiles}>
        {CAPTION_STYLES.map((style) => (
          <Touchable
            key={style}
            role="radio"
            label={t(`captions.styles.${style}`)}
            aria-checked={isSelected(style)}
            onPress={() => selectStyle(style)}
            style={styles.tile}>
            <View style={[styles.ring, isSelected(style) && { borderColor: colors.accentText }]}>
              <View style={styles.sample}>
                <Image
                  source={coverUri}
                  blurRadius={12}
                  accessibilityLabel=""
                  style={styles.backdrop}
                />
                <CaptionStylePreview style={style} />
              </View>
            </View>
            <Text variant="caption" color={isSelected(style) ? 'text' : 'textSecondary'} centered>
              {t(`captions.styles.${style}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', paddingHorizontal: SPACING.md },
  tile: { flex: 1, gap: 2 },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.thumbnail + 2 * RING_WIDTH,
  },
  sample: {
    height: 46,
    overflow: 'hidden',
    borderRadius: RADIUS.thumbnail,
    backgroundColor: VIDEO_COLORS.background,
  },
  backdrop: { position: 'absolute', inset: -SPACING.lg, opacity: 0.6 },
});
