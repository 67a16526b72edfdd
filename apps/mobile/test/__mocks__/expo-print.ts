export const printToFileAsync = jest.fn();
