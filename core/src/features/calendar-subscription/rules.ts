interface SubscribeLink {
  appName: string;
  url: string;
}

/** Returns, for each calendar app, the URL that opens its subscribe dialog for `feedUrl`. */
export function buildSubscribeLinks(feedUrl: string, calendarName: string): SubscribeLink[] {
  const webcalUrl = feedUrl.replace(/^https?:/, 'webcal:');
  return [
    { appName: 'Apple Calendar', url: webcalUrl },
    {
      appName: 'Google Calendar',
      url: `https://calendar.google.com/calendar/r?cid=${encodeURIComponent(webcalUrl)}`,
    },
    {
      appName: 'Outlook',
      url: `https://outlook.office.com/calendar/0/addfromweb?url=${encodeURIComponent(feedUrl)}&name=${encodeURIComponent(calendarName)}`,
    },
  ];
}
