const SPORT =
  /^((wo)?men['’]?s|co-?ed|(base|basket|foot|soft|volley)ball|lacrosse|soccer|hockey|tennis|golf|track|swimming|wrestling|rowing|rugby|fencing|gymnastics|(field|ice) hockey|cross country|water polo|beach volleyball)\b/i;
const BEFORE_LAST_WORD_OF_SPORT = /^(.*) \S+ (?:vs\.?|at) /i;

/** The words of a text with which most titles start, up to the sport. */
function commonStart(text: string, titles: readonly string[]): string {
  const words = text.split(' ');
  const end = words.findIndex((_, index) => {
    const start = `${words.slice(0, index + 1).join(' ')} `;
    const sharing = titles.filter((title) => title.startsWith(start));
    return sharing.length <= titles.length / 2 || SPORT.test(words.slice(index).join(' '));
  });
  return end < 0 ? text : words.slice(0, end).join(' ');
}

/** What a feed's titles call the school. It is empty where they start with the sport. */
export function schoolName(calendarName: string, titles: readonly string[]): string {
  // A start that most titles share is also that of the middle one in sorted order.
  const starts = titles.flatMap((title) => BEFORE_LAST_WORD_OF_SPORT.exec(title)?.[1] ?? []).sort();
  const named = commonStart(calendarName, titles);
  const shared = commonStart(starts[Math.floor(starts.length / 2)] ?? '', titles);
  // "Elm Athletics" may write "Elm University Football".
  const isFuller =
    shared.length > named.length && titles.some((title) => SPORT.test(title.slice(shared.length + 1)));
  return !named || isFuller ? shared : named;
}
