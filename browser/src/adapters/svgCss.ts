// The QR library wants these only for a logo, which the app never draws.
export const LocalSvg = undefined;
