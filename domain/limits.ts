export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MEGABYTE = 1024 * 1024;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_TARGET_ROLE_LENGTH = 60;
export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 1.5;
export const MAX_BLOCKED_USER_COUNT = 500;

export const MIN_ANSWER_SECONDS = 5;
export const MAX_VIDEO_SECONDS = 310;
export const MAX_VIDEO_BYTES = 150 * MEGABYTE;
export const ANALYSIS_TIMEOUT_MS = 3 * MINUTE_MS;
export const MAX_FEEDBACK_REQUESTS_PER_HOUR = 30;
export const MAX_UPLOADS_PER_HOUR = 60;
export const MEDIA_URL_LIFETIME_MS = 15 * MINUTE_MS;
export const MAX_RECENT_RESULT_COUNT = 200;

export const MAX_RESUME_BYTES = 5 * MEGABYTE;
export const MAX_RESUME_EXPANDED_BYTES = 50 * MEGABYTE;
export const MAX_RESUME_PAGE_COUNT = 30;
export const MAX_FILE_NAME_LENGTH = 255;
export const QUESTION_BATCH_SIZE = 10;

export const MAX_FEED_PAGE_SIZE = 20;
export const REPORT_COUNT_TO_HIDE = 3;

export const MAX_PORTFOLIO_ITEM_COUNT = 10;
export const MAX_PORTFOLIO_TITLE_LENGTH = 60;
export const MAX_PORTFOLIO_INTRO_LENGTH = 300;
