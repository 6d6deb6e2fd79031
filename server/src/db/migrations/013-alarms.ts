export const alarms = `
`;
