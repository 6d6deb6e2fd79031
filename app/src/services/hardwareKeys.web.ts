type KeyHandler = (event: { key: string; repeat: boolean }) => void;

declare const document: Record<
  'addEventListener' | 'removeEventListener',
  (type: 'keydown', handler: KeyHandler) => void
>;

export function onHardwareKey(listener: (key: string) => void): () => void {
  // A held key would use up every try at the PIN.
  const handler: KeyHandler = ({ key, repeat }) => repeat || listener(key);
  document.addEventListener('keydown', handler);
  return () => document.removeEventListener('keydown', handler);
}
