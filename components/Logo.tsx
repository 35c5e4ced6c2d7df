import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import { layout } from '@/styles/layout';

import { Text } from './Text';

export function Logo(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const blue = colors['accent-fill'];
  return (
    <View style={layout.row}>
      <Svg width={44} height={44} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={12} fill={blue} />
        <Path
          d="M17 11h14a8 8 0 0 1 8 8v7a8 8 0 0 1-8 8h-8l-6.4 5.1a1 1 0 0 1-1.6-.8v-4.55A8 8 0 0 1 9 26v-7a8 8 0 0 1 8-8z"
          fill={colors['text-on-fill']}
        />
        <Path
          d="M21 17.8v9.4l8-4.7z"
          fill={blue}
          stroke={blue}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="heading">{t('app_name')}</Text>
    </View>
  );
}
