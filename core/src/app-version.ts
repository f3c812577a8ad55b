/** Compares versions such as 1.10.0 and 1.9.2 by their numbers. */
export function isOlderVersion(version: string, than: string): boolean {
  const own = version.split('.').map((part) => parseInt(part, 10));
  const differences = than.split('.').map((part, index) => (own[index] ?? 0) - Number(part));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}
