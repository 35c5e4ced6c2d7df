import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/FormField';
import { FormScreen } from '@/components/FormScreen';
import { MAX_PORTFOLIO_INTRO_LENGTH, MAX_PORTFOLIO_TITLE_LENGTH } from '@/domain/limits';
import { portfolioTextSchema } from '@/domain/portfolio';
import { useUpdatePortfolioText } from '@/hooks/queries/portfolio';
import type { MainScreenProps } from '@/navigation/routes';

const FIELDS = [
  { name: 'title', maxLength: MAX_PORTFOLIO_TITLE_LENGTH },
  { name: 'intro', maxLength: MAX_PORTFOLIO_INTRO_LENGTH },
] as const;

export function PortfolioTextScreen({ route }: MainScreenProps<'PortfolioText'>): ReactNode {
  const { t } = useTranslation(['portfolio', 'common']);
  const form = useForm({
    resolver: zodResolver(portfolioTextSchema),
    defaultValues: route.params,
    mode: 'onChange',
  });
  const updateText = useUpdatePortfolioText();
  return (
    <FormScreen
      title={t('edit_text')}
      isDirty={form.formState.isDirty}
      mutation={updateText}
      onSave={form.handleSubmit(text => updateText.mutate(text))}
    >
      {FIELDS.map(({ name, maxLength }) => (
        <FormField
          key={name}
          control={form.control}
          name={name}
          label={t(`${name}.label`)}
          placeholder={t(`${name}.placeholder`)}
          hint={t('character_count', { length: form.watch(name).length, max: maxLength })}
          invalidMessage={t('common:too_long', { max: maxLength })}
          multiline={name === 'intro'}
        />
      ))}
    </FormScreen>
  );
}
