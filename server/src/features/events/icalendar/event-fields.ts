import { webUrl } from '@campus/core/api/schemas';
import { isoInstant } from '@campus/core/campus-time';
import { type EventFields, eventTextLimits } from '@campus/core/features/events/fields';
import { plainText, type RichText, shorten } from '@campus/core/rich-text';
import { richTextFromHtml } from '@campus/core/rich-text-from-html';
import { decodeHTMLStrict } from 'entities';
import type { Occurrence } from './occurrences';

// A mark must be set off from the title, so that a talk called "Cancelled Debts" still takes place.
const CANCELLED_MARK =
  /^[[(*]+ ?cancell?ed ?[\])*]+[ :–—-]*|^cancell?ed ?(?:[:!|–—]+|- ) ?| ?(?:[[(*]+ ?cancell?ed ?[\])*]+|[:|–—-] cancell?ed)$/i;
const HTML_TAG = /<\/(p|a|b|i|u|strong|em|div|span|li|h\d)>|<br ?\/?>/i;

const oneLine = (text: string, maxLength: number): string =>
  shorten(decodeHTMLStrict(text).replace(/\s+/g, ' ').trim(), maxLength);

function withAddressesWritten(blocks: RichText): RichText {
  for (const span of blocks.flatMap((block) => (block.kind === 'picture' ? [] : block.spans))) {
    if (span.href && !span.href.includes(span.text.trim())) span.text += ` (${span.href})`;
  }
  return blocks;
}

/** The standard says plain text, but calendars also put entities and whole HTML here. */
function descriptionText(written: string): string {
  return HTML_TAG.test(written)
    ? plainText(withAddressesWritten(richTextFromHtml(written.replaceAll('\n', '<br>'))))
    : decodeHTMLStrict(written);
}

export function eventFieldsOf({ entry, start, end }: Occurrence): EventFields {
  const summary = oneLine(entry.summary, eventTextLimits.title);
  const title = summary.replace(CANCELLED_MARK, '').replace(/^CANCELL?ED (?=.*[a-z])/, '');
  return {
    title: title || summary,
    startsAt: isoInstant(start),
    endsAt: isoInstant(end),
    allDay: entry.allDay,
    cancelled: entry.cancelled || title !== summary,
    locationName: oneLine(entry.location, eventTextLimits.locationName),
    category: oneLine(entry.categories[0] ?? '', eventTextLimits.category),
    description: shorten(descriptionText(entry.description), eventTextLimits.description),
    url: webUrl.safeParse(decodeHTMLStrict(entry.url)).data ?? null,
    audiences: [],
  };
}
