import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { StatusLabel } from '@/components/status-label';
import { Text } from '@/components/text';
import { INPUT_TEXT_STYLE } from '@/components/text-field';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { CODE_LENGTH, extractCode } from './sign-in-input';

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange(code: string): void;
}

/** One invisible input over six cells, so that paste and autofill work as in any field. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index: number): string {
    if (error) return colors.danger;
    return isFocused && index === code.length ? colors.text : colors.surface;
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
              ]}>
              <Text variant="title" tabular>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('code.label')}
          value={code}
          onChangeText={(text) => onChange(extractCode(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[INPUT_TEXT_STYLE, styles.input]}
        />
      </View>
      {error ? (
        <StatusLabel icon={CircleAlert} color="danger" label={error} role="alert" />
      ) : (
        <Text variant="footnote" color="textSecondary">
          {t('code.hint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md },
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.button,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
});
