export const REPORT_REASONS = ['offensive', 'spam', 'other'] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];
