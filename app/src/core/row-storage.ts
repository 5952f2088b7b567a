import AsyncStorage from '@react-native-async-storage/async-storage';

// Android cannot read back a row of over 2 MB, and a character takes up to 3 bytes.
const ROW_CHARACTERS = 500_000;
const ROWS = 7;

export const MOST_CHARACTERS = ROW_CHARACTERS * (ROWS - 1);

const rowsOf = (key: string): string[] =>
  Array.from({ length: ROWS }, (_, row) => (row ? `${key}.${row}` : key));

/** Cuts at a comma, which is never half of a character. */
function cutAt(json: string, row: number): number {
  const comma = row === 0 ? 0 : json.indexOf(',', row * ROW_CHARACTERS);
  return comma < 0 ? json.length : comma;
}

/** Stores a long JSON text over several rows, which are written together. */
export const rowStorage = {
  getItem: async (key: string): Promise<string> =>
    (await AsyncStorage.multiGet(rowsOf(key))).map(([, part]) => part ?? '').join(''),
  setItem: (key: string, json: string): Promise<void> =>
    AsyncStorage.multiSet(
      rowsOf(key).map((name, row) => [name, json.slice(cutAt(json, row), cutAt(json, row + 1))]),
    ),
  removeItem: (key: string): Promise<void> => AsyncStorage.multiRemove(rowsOf(key)),
};
