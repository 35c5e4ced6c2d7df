import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

const WINDOW_HEIGHT_SHARE = 0.44;
const MAX_HEIGHT = 420;

/** The black, rounded area that holds a player or its poster. */
export function VideoFrame({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyleSheet(themedStyles);
  const height = Math.min(MAX_HEIGHT, useWindowDimensions().height * WINDOW_HEIGHT_SHARE);
  return <View {...props} style={[styles.frame, { height }, style]} />;
}

const themedStyles = StyleService.create({
  frame: { backgroundColor: 'video-background', borderRadius: 16, overflow: 'hidden' },
});
