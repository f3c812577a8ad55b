import escapeHtml from 'escape-html';

/** One VEVENT's properties. A key may carry parameters, as in `DTSTART;VALUE=DATE`. */
export type EventProperties = Record<string, string>;

export function buildCalendar(...events: EventProperties[]) {
  const lines = events.flatMap((properties) => [
    'BEGIN:VEVENT',
    ...Object.entries(properties).map(([name, value]) => `${name}:${value}`),
    'END:VEVENT',
  ]);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...lines, 'END:VCALENDAR', ''].join('\r\n');
}

/** By default, Wednesday 2027-03-10 at 19:00 campus time. The UID derives from `title`. */
export function buildEvent(title: string, overrides: EventProperties = {}): EventProperties {
  return { UID: `${title}@events.example`, SUMMARY: title, DTSTART: '20270310T190000', ...overrides };
}

/** `overrides` maps element names to unescaped text. */
export function buildRssItem(title: string, overrides: Record<string, string> = {}) {
  const elements = {
    title,
    link: `https://news.example/${encodeURIComponent(title)}`,
    pubDate: 'Mon, 08 Mar 2027 08:00:00 -0500',
    description: 'The text of the article.',
    ...overrides,
  };
  const children = Object.entries(elements).map(([name, text]) => `<${name}>${escapeHtml(text)}</${name}>`);
  return `<item>${children.join('')}</item>`;
}

/** The first item is on line 3, and each takes one line. */
export function buildRss(...items: string[]) {
  return [
    '<rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/">',
    '<channel><title>Campus news</title><link>https://news.example</link>',
    ...items,
    '</channel></rss>',
  ].join('\n');
}
