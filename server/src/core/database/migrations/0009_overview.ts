export const overview = `
`;
