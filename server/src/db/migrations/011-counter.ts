export const counter = `
alter table users add column frozen_at timestamptz;
`;
