import * as z from 'zod/mini';
import { tolerantList } from './api/schemas';

export const SAFE_LINK = /^(https?:\/\/|mailto:|tel:)\S{1,2000}$/i;
export const SAFE_PICTURE = /^(https?:\/\/|\/media\/)\S{1,1990}$/i;

const span = z.object({
  text: z.string(),
  bold: z.optional(z.boolean()),
  italic: z.optional(z.boolean()),
  href: z.optional(z.string().check(z.regex(SAFE_LINK, 'A link must start with https://'))),
});
export type Span = z.infer<typeof span>;

const textBlock = z.object({
  kind: z.enum(['paragraph', 'heading', 'quote', 'bullet', 'numbered', 'caption']),
  spans: z.array(span),
});
export type TextBlock = z.infer<typeof textBlock>;

const pictureBlock = z.object({
  kind: z.literal('picture'),
  url: z.string().check(z.regex(SAFE_PICTURE)),
  alt: z.string(),
});

export const richTextBlock = z.union([textBlock, pictureBlock]);
export type Block = z.infer<typeof richTextBlock>;
export type RichText = Block[];

/** Formatted text as a flat list of blocks, which the app draws with its own components. */
export const richText: z.ZodMiniType<RichText> = tolerantList(richTextBlock);

function textOfBlock(block: Block): string {
  return block.kind === 'picture' ? '' : block.spans.map(({ text }) => text).join('');
}

/** The words alone, with an empty line between blocks. */
export function plainText(blocks: RichText): string {
  return blocks.map(textOfBlock).filter(Boolean).join('\n\n');
}

/** Cuts text that is too long, between words where it can, and marks the cut. */
export function shorten(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const lastSpace = text.lastIndexOf(' ', maxLength - 1);
  const kept = text.slice(0, lastSpace > maxLength / 2 ? lastSpace : maxLength - 1);
  return `${kept.replace(/[\ud800-\udbff]$/, '')}…`;
}

const WRITTEN_ADDRESS = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)\]'])/i;

/** Plain text as paragraphs, in which each web address is a link. */
export function linkedText(text: string): RichText {
  const paragraphs = text.split(/\n[^\S\n]*\n/).map((paragraph) => paragraph.trim());
  return paragraphs.filter(Boolean).map((paragraph) => ({
    kind: 'paragraph',
    spans: paragraph
      .split(WRITTEN_ADDRESS)
      .map((part, index) => (index % 2 === 1 ? { text: part, href: part } : { text: part }))
      .filter((part) => part.text),
  }));
}
