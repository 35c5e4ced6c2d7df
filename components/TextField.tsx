import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactNode, Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { fonts } from '@/constants/theme/typography';
import { useAppearance } from '@/hooks/useAppearance';
import { useColors } from '@/hooks/useColors';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** UI Kitten's `Input` is one touchable, which hides a trailing button from VoiceOver. */
export function TextField({
  isInvalid,
  leading,
  trailing,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyleSheet(themedStyles);
  const colors = useColors();
  const { colorScheme } = useAppearance();
  return (
    <View style={[styles.field, isInvalid && styles.invalidField, style]}>
      {leading}
      <TextInput
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors['text-secondary']}
        {...props}
        style={[styles.input, props.multiline && styles.multilineInput]}
      />
      {trailing}
    </View>
  );
}

const themedStyles = StyleService.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    backgroundColor: 'surface',
    borderColor: 'input-border',
    borderRadius: 14,
    borderWidth: 1,
    paddingLeft: 14,
    paddingRight: 6,
  },
  invalidField: { borderColor: 'danger-graphic' },
  input: {
    ...fonts.regular,
    flex: 1,
    color: 'text-primary',
    fontSize: 16,
    minHeight: 52,
    minWidth: 0,
    paddingHorizontal: 0,
  },
  multilineInput: { minHeight: 190, paddingVertical: 14, textAlignVertical: 'top' },
});
