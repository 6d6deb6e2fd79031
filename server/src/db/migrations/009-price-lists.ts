export const priceLists = `
select 1;
`;
