// Hermes has TextEncoder, but the typings of React Native lack it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** Returns the length of value as JSON in UTF-8. */
export function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}
