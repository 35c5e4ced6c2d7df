import type { ComponentProps, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { layout } from '@/styles/layout';

/** Keeps the error text and the button below a focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 110;

export function ScrollBody({
  contentContainerStyle,
  ...props
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.pageContent, contentContainerStyle]}
      {...props}
    />
  );
}
