/** Converts labels by value to react-admin's `choices`. */
export function toChoices(labels: Record<string, string>): { id: string; name: string }[] {
  return Object.entries(labels).map(([id, name]) => ({ id, name }));
}
