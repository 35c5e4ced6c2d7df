import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { addDays } from '@/domain/calendar';

import { useToday } from './useNow';

export function useDateLabel(localDate: string): string {
  const { t } = useTranslation();
  const today = useToday();
  if (localDate === today) {
    return t('today');
  }
  if (localDate === addDays(today, -1)) {
    return t('yesterday');
  }
  const date = dayjs(localDate);
  return date.format(date.isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY');
}
