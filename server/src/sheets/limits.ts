const MEGABYTE = 1024 * 1024;

export const UNPACKED_MAX_MEGABYTES = 60;
export const UNPACKED_MAX_BYTES = UNPACKED_MAX_MEGABYTES * MEGABYTE;
/** Counts titles, section headings and empty rows too. */
export const ROWS_MAX = 200_000;
export const CELLS_MAX = 5_000_000;
export const HEADING_SEARCH_ROWS = 50;
