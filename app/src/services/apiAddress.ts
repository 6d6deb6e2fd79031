declare const process: { env: { TOPUP_API_URL: string } };

/** Checked and written in at build time, by scripts/apiAddressSetting.js. */
export const apiAddress = process.env.TOPUP_API_URL;
