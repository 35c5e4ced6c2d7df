import { StyleSheet } from 'react-native';

export const PAGE_GUTTER = 16;
const CARD_GAP = 12;
export const MIN_TOUCH_SIZE = 44;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  topAlignedRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  stack: { gap: CARD_GAP },
  tightStack: { gap: 4 },
  /** The text column of a row. */
  rowBody: { flex: 1, gap: 2 },
  pageContent: {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingHorizontal: PAGE_GUTTER,
    paddingTop: 4,
    paddingBottom: 32,
  },
  aboveFooter: { paddingBottom: 0 },
  /** Controls that stay in view above a list. */
  pageHeader: { gap: 10, paddingHorizontal: PAGE_GUTTER, paddingBottom: 6 },
});
