/** A phone has no keyboard beside the PIN pad; the browser's twin of this file does. */
export function onHardwareKey(_listener: (key: string) => void): () => void {
  return () => {};
}
