/** Resolves with null if `promise` rejects, or is still pending after `timeoutMs`. */
export function resolveWithin<T>(promise: Promise<T>, timeoutMs: number): Promise<T | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    void promise.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}
