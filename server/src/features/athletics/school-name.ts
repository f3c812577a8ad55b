const SPORT =
  /^((wo)?men['’]?s|co-?ed|(base|basket|foot|soft|volley)ball|lacrosse|soccer|hockey|tennis|golf|track|swimming|wrestling|rowing|rugby|fencing|gymnastics|(field|ice) hockey|cross country|water polo|beach volleyball)\b/i;
const BEFORE_LAST_WORD_OF_SPORT = /^(.*) \S+ (?:vs\.?|at) /i;

/** The longest run of leading words of `text` that most `titles` start with, stopping before a sport's name. */
function findCommonPrefix(text: string, titles: readonly string[]): string {
  let prefix = '';
  for (const word of text.split(' ')) {
    const matchingTitles = titles.filter((title) => title.startsWith(`${prefix}${word} `));
    const startsSport = matchingTitles.some((title) => SPORT.test(title.slice(prefix.length)));
    if (matchingTitles.length <= titles.length / 2 || startsSport) break;
    prefix += `${word} `;
  }
  return prefix.trimEnd();
}

/** What a feed's titles call the school. It is empty where they start with the sport. */
export function schoolName(calendarName: string, titles: readonly string[]): string {
  // A start that most titles share is also that of the middle one in sorted order.
  const starts = titles.flatMap((title) => BEFORE_LAST_WORD_OF_SPORT.exec(title)?.[1] ?? []).sort();
  const named = findCommonPrefix(calendarName, titles);
  const shared = findCommonPrefix(starts[Math.floor(starts.length / 2)] ?? '', titles);
  // "Elm Athletics" may write "Elm University Football".
  const isFuller =
    shared.length > named.length && titles.some((title) => SPORT.test(title.slice(shared.length + 1)));
  return !named || isFuller ? shared : named;
}
