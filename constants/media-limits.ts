export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** The server enforces these. The app states them to the creator. */
export const VIDEO_LIMITS = { minSeconds: 3, maxMinutes: 5, maxMegabytes: 200 };
export const SUBTITLE_LIMITS = { maxMegabytes: 1 };
