export function later(from: Date, byMs: number): Date {
  return new Date(from.getTime() + byMs);
}

export function instantOrNull(date: Date | null): string | null {
  return date?.toISOString() ?? null;
}
