import { getArticleLayout } from '@campus/core/features/news/article-layout';
import { newsContent } from '@campus/core/features/news/content';
import { linkedText, plainText, richText } from '@campus/core/rich-text';
import { richTextFromHtml } from '@campus/core/rich-text-from-html';
import { richTextToHtml } from '@campus/core/rich-text-to-html';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const htmlFragments = fc.constantFrom(
  ...'<p>|</p>|<b>|</b>|<ul>|<li>|<h2>|<br>|<script>|</script>|</a>|word|&lt;| '.split('|'),
  '<a href="https://a.example/">',
  '<a href=" JaVaScRiPt:alert(1)">',
  '<img src="data:text/html,x">',
  '<img src="https://a.example/a.png" onerror="alert(1)">',
);
const tagSoup = fc
  .array(fc.oneof(htmlFragments, fc.string()), { size: 'medium' })
  .map((parts) => parts.join(''));

describe('richTextFromHtml', () => {
  test('maps headings, lists and quotes to block kinds', () => {
    const blocks = richTextFromHtml('<h3>A</h3><ul><li>B</ul><ol><li>C</ol><blockquote><p>D</blockquote>E');
    expect(blocks.map(({ kind }) => kind)).toEqual(['heading', 'bullet', 'numbered', 'quote', 'paragraph']);
  });

  test('drops the content of scripts, styles and frames', () => {
    expect(plainText(richTextFromHtml('<script>a()</script><style>b{}</style><iframe>c</iframe>Kept'))).toBe(
      'Kept',
    );
  });

  test.each(['javascript:alert(1)', 'java\tscript:alert(1)', 'data:text/html,x', 'intent://scan'])(
    'keeps only the text of a link to %j',
    (href) => {
      expect(richTextFromHtml(`<a href="${href}">Text</a>`, 'https://a.example')).toEqual([
        { kind: 'paragraph', spans: [{ text: 'Text' }] },
      ]);
    },
  );

  test('any input yields only blocks that the schema accepts', () => {
    fc.assert(
      fc.property(tagSoup, (html) => {
        const blocks = richTextFromHtml(html);
        expect(richText.parse(blocks)).toEqual(blocks);
      }),
    );
  });

  test('the text survives a round trip through richTextToHtml', () => {
    fc.assert(
      fc.property(tagSoup, (html) => {
        const blocks = richTextFromHtml(html);
        expect(plainText(richTextFromHtml(richTextToHtml(blocks)))).toBe(plainText(blocks));
      }),
    );
  });
});

test('linkedText leaves trailing punctuation out of a link', () => {
  const link = { text: 'https://a.example/b', href: 'https://a.example/b' };
  expect(linkedText('See https://a.example/b.')).toEqual([
    { kind: 'paragraph', spans: [{ text: 'See ' }, link, { text: '.' }] },
  ]);
});

test('an article with an unsafe link fails validation instead of losing the paragraph', () => {
  const body = [{ kind: 'paragraph', spans: [{ text: 'Text', href: 'javascript:alert(1)' }] }];
  const { error } = newsContent.fields.safeParse({
    title: 'Title',
    publishedAt: '2027-03-08T14:00:00Z',
    body,
  });
  expect(error?.issues[0]?.path[0]).toBe('body');
});

describe('getArticleLayout', () => {
  const body = richTextFromHtml('<img src="https://a.example/quad-300x200.jpg"><p>The quad reopens.</p>');

  test('removes another size of the lead image from the body', () => {
    const layout = getArticleLayout({ summary: '', body, imageUrl: 'https://a.example/quad.jpg?w=1200' });
    expect(layout.body.map(({ kind }) => kind)).toEqual(['paragraph']);
  });

  test.each([
    ['The quad reopens.', ''],
    ['Good news for picnics.', 'Good news for picnics.'],
  ])('shows the summary %j as %j', (summary, expected) => {
    expect(getArticleLayout({ summary, body, imageUrl: null }).summary).toBe(expected);
  });
});
