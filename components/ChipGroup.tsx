import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { layout, PAGE_GUTTER } from '@/styles/layout';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Value[];
  value: NoInfer<Value> | undefined;
  getOptionLabel(option: Value): string;
  onChange(value: NoInfer<Value>): void;
  /** One row that scrolls to the edges of the page, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyleSheet(themedStyles);
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={isScrollable ? styles.scrollingRow : layout.wrappingRow}
    >
      {options.map(option => (
        <Touchable
          key={String(option)}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.chip, option === value && styles.selectedChip]}
        >
          <Text variant="label" color={option === value ? 'text-on-fill' : 'text-primary'}>
            {getOptionLabel(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
  if (!isScrollable) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const themedStyles = StyleService.create({
  chip: {
    ...layout.center,
    backgroundColor: 'surface',
    borderColor: 'card-border',
    borderRadius: 999,
    borderWidth: 1,
    paddingHorizontal: 16,
  },
  selectedChip: { backgroundColor: 'accent-fill', borderColor: 'accent-fill' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_GUTTER },
  scrollingRow: { flexDirection: 'row', gap: 8, paddingHorizontal: PAGE_GUTTER },
});
