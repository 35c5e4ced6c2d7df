import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/Text';
import { SIGN_IN_CODE_LENGTH } from '@/domain/limits';
import { layout } from '@/styles/layout';

interface CodeInputProps {
  code: string;
  onChange(code: string): void;
}

/** One box per digit, below one invisible field that takes typing, pasting and autofill. */
export function CodeInput({ code, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation('auth');
  const styles = useStyleSheet(themedStyles);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.box, index === code.length && styles.activeBox]}>
            <Text variant="figure">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        aria-label={t('code.label')}
        autoComplete="one-time-code"
        inputMode="numeric"
        value={code}
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const themedStyles = StyleService.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    ...layout.center,
    flex: 1,
    minHeight: 56,
    backgroundColor: 'surface',
    borderColor: 'input-border',
    borderRadius: 12,
    borderWidth: 1,
  },
  activeBox: { borderColor: 'accent-graphic', borderWidth: 2 },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
