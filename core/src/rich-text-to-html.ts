import type { Block, RichText, Span, TextBlock } from './rich-text';

const blockTags: Record<TextBlock['kind'], string> = {
  paragraph: 'p',
  heading: 'h2',
  quote: 'p',
  bullet: 'li',
  numbered: 'li',
  caption: 'figcaption',
};
const groupTags: Partial<Record<Block['kind'], string>> = {
  quote: 'blockquote',
  bullet: 'ul',
  numbered: 'ol',
};

const escape = (text: string): string =>
  text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

function spanHtml({ text, bold, italic, href }: Span): string {
  let html = escape(text).replaceAll('\n', '<br>');
  if (italic) html = `<em>${html}</em>`;
  if (bold) html = `<strong>${html}</strong>`;
  return href ? `<a href="${escape(href)}">${html}</a>` : html;
}

function blockHtml(block: Block): string {
  if (block.kind === 'picture') return `<img src="${escape(block.url)}" alt="${escape(block.alt)}">`;
  const tag = blockTags[block.kind];
  return `<${tag}>${block.spans.map(spanHtml).join('')}</${tag}>`;
}

/** HTML for an editor to work on. `richTextFromHtml` reads it back unchanged. */
export function richTextToHtml(blocks: RichText): string {
  const parts = blocks.map((block, index) => {
    const group = groupTags[block.kind];
    const opening = group && blocks[index - 1]?.kind !== block.kind ? `<${group}>` : '';
    const closing = group && blocks[index + 1]?.kind !== block.kind ? `</${group}>` : '';
    return opening + blockHtml(block) + closing;
  });
  return parts.join('');
}
