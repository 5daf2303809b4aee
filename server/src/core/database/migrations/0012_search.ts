export const search = `
`;
