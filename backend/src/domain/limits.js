export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Sign-in
export const CODE_LENGTH = 6;
export const CODE_TTL_MS = 10 * MINUTE_MS;
export const CODE_RESEND_INTERVAL_MS = 30 * SECOND_MS;
export const MAX_CODE_ATTEMPTS = 5;
export const MAX_CODES_PER_EMAIL_PER_HOUR = 5;
/** High because a mobile carrier puts many subscribers behind one IP address. */
export const MAX_CODES_PER_IP_PER_HOUR = 300;

// Text lengths, in UTF-16 code units
export const MIN_NAME_LENGTH = 2;
export const MAX_NAME_LENGTH = 60;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PHONE_INPUT_LENGTH = 40;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_NOTE_LENGTH = 300;
export const MAX_MESSAGE_LENGTH = 1000;
export const MIN_PLATE_LENGTH = 2;
export const MAX_PLATE_LENGTH = 12;
export const MAX_PHOTO_URL_LENGTH = 150_000;

// Requests
export const MIN_TRIP_DISTANCE_KM = 0.2;
export const MIN_ROOMS = 1;
export const MAX_ROOMS = 10;
export const MAX_FLOOR = 50;
export const MAX_UNFINISHED_JOBS = 5;
export const SCHEDULE_LEAD_MS = 30 * MINUTE_MS;
export const MAX_SCHEDULE_AHEAD_MS = 14 * DAY_MS;
export const MAX_ROUTES_PER_MINUTE = 30;
export const MAX_STARS = 5;

// Dispatch
export const OFFER_WINDOW_MS = 90 * SECOND_MS;
export const SEARCH_RETRY_INTERVAL_MS = 60 * SECOND_MS;
export const SEARCH_TIMEOUT_MS = 10 * MINUTE_MS;
export const MAX_PRESENCE_AGE_MS = 2 * MINUTE_MS;
export const CANCELLED_DRIVER_EXCLUSION_MS = 30 * MINUTE_MS;
export const REQUEST_RADIUS_KM = 25;
export const MAX_DISPATCH_RADIUS_KM = 200;
export const MIN_OFFER_RATIO = 0.5;
export const MAX_OFFER_RATIO = 1.5;
export const MAX_OFFER_ETA_MIN = 600;

// Tracking
export const ACTIVE_PRESENCE_INTERVAL_MS = 5 * SECOND_MS;
export const IDLE_PRESENCE_INTERVAL_MS = 30 * SECOND_MS;
export const ETA_REFRESH_INTERVAL_MS = 30 * SECOND_MS;
export const STALE_POSITION_AGE_MS = 60 * SECOND_MS;

// Chat
export const CHAT_RETENTION_MS = HOUR_MS;
