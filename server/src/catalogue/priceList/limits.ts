export const FILE_MAX_MEGABYTES = 10;
export const FILE_MAX_BYTES = FILE_MAX_MEGABYTES * 1024 * 1024;
export const PRODUCTS_MAX = 50_000;
export const PROBLEMS_SHOWN = 50;
/** Nobody can correct what a supplier's machine wrote, so this share of its rows may be faulty. */
export const FAULTY_SHARE_MAX = 0.05;
