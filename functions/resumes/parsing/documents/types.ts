/** One logical line of a resume, with its soft line wraps removed. */
export interface Paragraph {
  /** A tab separates parts that are set apart horizontally. */
  text: string;
  isBullet: boolean;
  /** Opaque key that is equal for paragraphs whose first characters have the same formatting. */
  styleKey: string;
  /** True at the start of a column or box, which does not continue the preceding section. */
  startsRegion: boolean;
}

/** Horizontal text in a PDF. Coordinates are in points; `baseline` grows down through all pages. */
export interface TextBox {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  fontName: string;
}
