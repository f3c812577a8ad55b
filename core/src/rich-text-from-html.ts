import { Parser } from 'htmlparser2';
import { type RichText, SAFE_LINK, SAFE_PICTURE, type Span, type TextBlock } from './rich-text';

const MAX_NESTING = 200;

const words = (list: string): Set<string> => new Set(list.split(' '));
const unseenTags = words(
  'script style head title template iframe object svg video audio select button textarea',
);
const blockTags = words(
  'p div section article header footer aside main h1 h2 h3 h4 h5 h6 ul ol li dl dt dd blockquote pre figure figcaption table caption tr hr address details summary',
);

/** What the open tags say about the text inside them. */
interface Style extends Omit<Span, 'text'> {
  kind: TextBlock['kind'];
  itemKind: 'bullet' | 'numbered';
  unseen?: boolean;
  preformatted?: boolean;
}

function address(written: string | undefined, baseUrl: string | undefined, safe: RegExp): string | undefined {
  if (!written?.trim()) return undefined;
  const url = URL.canParse(written, baseUrl) ? new URL(written, baseUrl).href : written;
  return safe.test(url) ? url : undefined;
}

function styleInside(tag: string, outer: Style, href: string | undefined): Style {
  if (unseenTags.has(tag)) return { ...outer, unseen: true };
  if (/^h[1-6]$/.test(tag)) return { ...outer, kind: 'heading' };
  if (/^(b|strong|th|dt)$/.test(tag)) return { ...outer, bold: true };
  if (/^(i|em|cite)$/.test(tag)) return { ...outer, italic: true };
  if (/^(fig)?caption$/.test(tag)) return { ...outer, kind: 'caption' };
  if (tag === 'ul' || tag === 'ol') return { ...outer, itemKind: tag === 'ol' ? 'numbered' : 'bullet' };
  if (tag === 'li') return { ...outer, kind: outer.itemKind };
  if (tag === 'blockquote') return { ...outer, kind: 'quote' };
  if (tag === 'pre') return { ...outer, preformatted: true };
  return tag === 'a' ? { ...outer, href } : outer;
}

/** Keeps the words, their emphasis, safe links and pictures. Relative addresses are read against `baseUrl`. */
export function richTextFromHtml(html: string, baseUrl?: string): RichText {
  const blocks: RichText = [];
  const outerStyles: Style[] = [];
  let style: Style = { kind: 'paragraph', itemKind: 'bullet' };
  let block: TextBlock | undefined;
  // White space counts only between words, so it waits here for the next one.
  let gap = '';

  function write(text: string): void {
    const { kind, bold, italic, href } = style;
    if (!block) blocks.push((block = { kind, spans: [] }));
    const last = block.spans.at(-1);
    if (last && last.bold === bold && last.italic === italic && last.href === href) last.text += gap + text;
    else {
      const afterMarked = last && (last.bold ?? last.italic ?? last.href);
      if (last && !afterMarked) last.text += gap;
      const marks = { ...(bold && { bold }), ...(italic && { italic }), ...(href && { href }) };
      block.spans.push({ text: afterMarked ? gap + text : text, ...marks });
    }
    gap = '';
  }

  new Parser({
    onopentag(tag, attributes) {
      if (outerStyles.push(style) > MAX_NESTING)
        throw new RangeError(`Its HTML is nested more than ${MAX_NESTING} levels deep.`);
      style = styleInside(tag, style, address(attributes.href, baseUrl, SAFE_LINK));
      if (style.unseen) return;
      if (blockTags.has(tag) || (tag === 'br' && gap === '\n')) block = undefined;
      else if (tag === 'br') gap = '\n';
      else if (tag === 'td' || tag === 'th') gap = ' · ';
      // A picture one pixel wide is there to track readers.
      else if (tag === 'img' && attributes.width !== '1') {
        const url = address(attributes['data-src'] ?? attributes.src, baseUrl, SAFE_PICTURE);
        if (!url) return;
        blocks.push({ kind: 'picture', url, alt: attributes.alt?.trim() ?? '' });
        block = undefined;
      }
    },
    onclosetag(tag) {
      style = outerStyles.pop() ?? style;
      if (blockTags.has(tag)) block = undefined;
    },
    ontext(text) {
      if (style.unseen) return;
      for (const [index, part] of text.split(/(\s+)/).entries()) {
        if (index % 2 === 1) gap = style.preformatted && part.includes('\n') ? '\n' : gap || ' ';
        else if (part) write(part);
      }
    },
  }).end(html);
  return blocks;
}
