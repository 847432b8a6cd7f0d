/** Every connection keeps the plan of each named statement in memory. */
const MAX_NAME_COUNT = 50;

const namesByText = new Map<string, string>();

/** Returns the `name` for a statement that is built at run time, or undefined once MAX_NAME_COUNT texts have one. */
export function getStatementName(text: string): string | undefined {
  if (!namesByText.has(text) && namesByText.size < MAX_NAME_COUNT) {
    namesByText.set(text, `statement${namesByText.size}`);
  }
  return namesByText.get(text);
}
