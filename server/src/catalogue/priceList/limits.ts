export const FILE_MAX_MEGABYTES = 10;
export const FILE_MAX_BYTES = FILE_MAX_MEGABYTES * 1024 * 1024;
export const PRODUCTS_MAX = 50_000;
export const PROBLEMS_SHOWN = 50;
