import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android cannot read back a row over 2 MB, and a UTF-16 unit takes up to 3 bytes. */
const PART_LENGTH = 500_000;
/** Stands under the key of a text that is kept in parts. No JSON starts like this. */
const IN_PARTS = 'parts:';

const partKey = (key: string, index: number) => `${key}#${index}`;

let lastTask: Promise<unknown> = Promise.resolve();

/** Android runs each call on any thread of a pool, so a later one could land first. */
function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = lastTask.then(task);
  lastTask = result.catch(() => {});
  return result;
}

function cutIntoParts(text: string): string[] {
  const parts = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + PART_LENGTH;
    // Half of a surrogate pair would not survive the native side's UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    parts.push(text.slice(start, end));
  }
  return parts;
}

export function writeText(key: string, text: string): Promise<void> {
  if (text.length <= PART_LENGTH) {
    return inTurn(() => AsyncStorage.setItem(key, text));
  }
  const parts = cutIntoParts(text);
  const rows = { [key]: IN_PARTS + parts.length };
  parts.forEach((part, index) => (rows[partKey(key, index)] = part));
  return inTurn(() => AsyncStorage.setMany(rows));
}

export function readText(key: string): Promise<string | null> {
  return inTurn(async () => {
    const text = await AsyncStorage.getItem(key);
    if (!text?.startsWith(IN_PARTS)) return text;
    const length = Number(text.slice(IN_PARTS.length));
    const keys = Array.from({ length }, (_, index) => partKey(key, index));
    const rows = await AsyncStorage.getMany(keys);
    return keys.map((part) => rows[part]).join('');
  });
}

export function removeTexts(keyPrefix: string): Promise<void> {
  return inTurn(async () => {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.removeMany(
      keys.filter((key) => key.startsWith(keyPrefix))
    );
  });
}
