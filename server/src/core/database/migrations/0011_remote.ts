export const remote = `
`;
