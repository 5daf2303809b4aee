import { preferences } from './preferences';

const mockFiles = new Map<string, string>();
const mockWriteFile = jest.fn((path: string, text: string) => mockFiles.set(path, text));

jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  File: jest.fn((directory, name) => {
    const path = `${directory}/${name}`;
    return {
      path,
      exists: mockFiles.has(path),
      text: async () => mockFiles.get(path),
      write: (text: string) => mockWriteFile(path, text),
      moveSync: (destination: { path: string }) =>
        mockFiles.set(destination.path, mockFiles.get(path)!).delete(path),
    };
  }),
}));

beforeEach(() => mockFiles.clear());

test('a new installation has no preferences', async () => {
  expect(await preferences.readText()).toBeNull();
});

test('preferences are saved outside the purgeable cache directory', async () => {
  await preferences.writeText('saved');
  expect([...mockFiles]).toEqual([['documents/preferences.json', 'saved']]);
});

test('a write that fails midway keeps the saved preferences', async () => {
  await preferences.writeText('saved');
  mockWriteFile.mockImplementationOnce((path) => {
    mockFiles.set(path, '');
    throw new Error('No space left on device');
  });
  await expect(preferences.writeText('changed')).rejects.toThrow('No space');
  expect(await preferences.readText()).toBe('saved');
});
