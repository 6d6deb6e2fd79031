/** It guards only play money on loopback. */
export const DEMO_STAFF = { username: 'demo', password: 'play-money' };
