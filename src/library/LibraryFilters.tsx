import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { CAREER_TRACKS, CATEGORIES, DIFFICULTIES } from '@/domain/question';
import type { QuestionFilter } from '@/domain/questionSearch';
import { layout } from '@/styles/layout';

interface LibraryFiltersProps {
  filter: QuestionFilter;
  matchCount: number;
  onChange(changes: Partial<QuestionFilter>): void;
}

export function LibraryFilters({ filter, matchCount, onChange }: LibraryFiltersProps): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const styles = useStyleSheet(themedStyles);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasSheetFilter = filter.difficulty !== null || filter.careerTrack !== null;

  return (
    <View style={layout.pageHeader}>
      <View style={styles.searchRow}>
        <TextField
          aria-label={t('search')}
          placeholder={t('search')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={filter.searchText}
          onChangeText={searchText => onChange({ searchText })}
          leading={<Icon name="search" size={20} color="text-secondary" />}
          trailing={
            filter.searchText !== '' && (
              <IconButton
                icon="x"
                color="text-secondary"
                label={t('clear_search')}
                onPress={() => onChange({ searchText: '' })}
              />
            )
          }
          style={styles.searchField}
        />
        <IconButton
          icon="sliders-horizontal"
          label={t('filters')}
          color={hasSheetFilter ? 'text-on-fill' : 'text-primary'}
          onPress={() => setIsSheetOpen(true)}
          style={[styles.filterButton, hasSheetFilter && styles.activeFilterButton]}
        />
      </View>
      <ChipGroup
        isScrollable
        label={t('category')}
        options={[null, ...CATEGORIES]}
        value={filter.category}
        getOptionLabel={category => (category ? t(`common:category.${category}`) : t('all'))}
        onChange={category => onChange({ category })}
      />

      {isSheetOpen && (
        <Sheet title={t('filters')} onClose={() => setIsSheetOpen(false)}>
          <Text variant="label" color="text-secondary">
            {t('difficulty')}
          </Text>
          <ChipGroup
            label={t('difficulty')}
            options={[null, ...DIFFICULTIES]}
            value={filter.difficulty}
            getOptionLabel={difficulty =>
              difficulty ? t(`common:difficulty.${difficulty}`) : t('any')
            }
            onChange={difficulty => onChange({ difficulty })}
          />
          <Text variant="label" color="text-secondary">
            {t('common:career_track_label')}
          </Text>
          <ChipGroup
            label={t('common:career_track_label')}
            options={[null, ...CAREER_TRACKS]}
            value={filter.careerTrack}
            getOptionLabel={track => (track ? t(`common:career_track.${track}`) : t('any'))}
            onChange={careerTrack => onChange({ careerTrack })}
          />
          <Button
            variant="solid"
            label={t('show_matches', { count: matchCount })}
            onPress={() => setIsSheetOpen(false)}
          />
        </Sheet>
      )}
    </View>
  );
}

const themedStyles = StyleService.create({
  searchRow: { flexDirection: 'row', gap: 8 },
  searchField: { flex: 1, borderColor: 'card-border' },
  filterButton: {
    width: 54,
    backgroundColor: 'surface',
    borderColor: 'card-border',
    borderRadius: 14,
    borderWidth: 1,
  },
  activeFilterButton: { backgroundColor: 'accent-fill', borderColor: 'accent-fill' },
});
