/** A link that dials a number as a directory writes it, pausing before an extension. Null if it can't be dialled. */
export function buildCallLink(phone: string): string | null {
  const [, number = '', extension] =
    /^([+\d(][\d\s().\-\u2010-\u2015/]*?)(?:,?\s*(?:x|ext\.?|extension)\s*(\d+))?$/i.exec(phone.trim()) ?? [];
  // In "+44 (0)20…" the zero is only for callers who leave out the country.
  const digits = number.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^+\d]/g, '');
  if (digits.length < 3 || digits.length > 16) return null;
  return `tel:${digits}${extension ? `,${extension}` : ''}`;
}

export const buildMailLink = (email: string): string =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
