declare const location: { origin: string };

/** The server that serves the page also serves the API. */
export const apiAddress = location.origin;
