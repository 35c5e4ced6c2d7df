import { useTheme } from '@ui-kitten/components';

import type { Colors } from '@/constants/theme/colors';

export function useColors(): Colors {
  return useTheme() as Colors;
}
