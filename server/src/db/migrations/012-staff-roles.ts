export const staffRoles = `
`;
