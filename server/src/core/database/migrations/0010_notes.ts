export const notes = `
`;
