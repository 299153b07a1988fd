export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
const MEGABYTE = 1024 * 1024;

// firestore.rules repeats the sizes, since rules cannot import them.
export const MAX_TEXT_LENGTH = 4000;
export const MAX_NAME_LENGTH = 200;
/** Rules look up each number that a save adds or drops, and may make ten lookups. */
export const MAX_PHONES = 4;
export const MIN_VOICE_SECONDS = 1;
export const MAX_VOICE_SECONDS = 300;
export const MAX_MEDIA_BYTES = 5 * MEGABYTE;
export const MEDIA_CHUNK_BYTES = 900_000;
export const MAX_WEBHOOK_BYTES = 25 * MEGABYTE;

export const SEND_TIMEOUT = 15 * SECOND;
export const RING_TIMEOUT = 30 * SECOND;
export const RECONNECT_TIMEOUT = 10 * SECOND;
export const HEARTBEAT_INTERVAL = 30 * SECOND;
export const HEARTBEAT_TIMEOUT = 90 * SECOND;

export const OFFLINE_CONVERSATIONS = 200;
export const OFFLINE_CONTACTS = 500;
export const PAGE_SIZE = 30;
