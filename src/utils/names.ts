export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? name;
}

/** Returns the first letters of the first and last word. */
export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}
