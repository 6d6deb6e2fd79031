const MEGABYTE = 1024 * 1024;

export const FILE_MAX_MEGABYTES = 10;
export const FILE_MAX_BYTES = FILE_MAX_MEGABYTES * MEGABYTE;
export const UNPACKED_MAX_MEGABYTES = 60;
export const UNPACKED_MAX_BYTES = UNPACKED_MAX_MEGABYTES * MEGABYTE;
export const PRODUCTS_MAX = 50_000;
/** Counts titles, section headings and empty rows too. */
export const ROWS_MAX = 4 * PRODUCTS_MAX;
export const CELLS_MAX = 5_000_000;
export const HEADING_SEARCH_ROWS = 50;
export const PROBLEMS_SHOWN = 50;
