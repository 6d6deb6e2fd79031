const TEXT_MAX_LENGTH = 2000;

/** PostgreSQL takes no NUL and no half of a surrogate pair. */
export function storable(text: string, maxLength = TEXT_MAX_LENGTH): string {
  return text.replaceAll('\0', '').slice(0, maxLength).toWellFormed();
}
