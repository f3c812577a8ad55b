import type { Persona } from '@campus/core/access';
import { buildCallLink, buildMailLink } from '@campus/core/features/directory/contact-links';
import { selectFeaturedLinks } from '@campus/core/features/resources/featured-links';
import { createTextSearch } from '@campus/core/text-search';
import { createSpellChecker } from '@campus/server/features/directory/spelling';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.for([
  ['(607) 555-0100', 'tel:6075550100'],
  ['607.555.0100 ext. 214', 'tel:6075550100,214'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['Ask at the desk', null],
  ['607 555 0100 / 607 555 0101', null],
])('the phone number %j has the link %j', ([phone, expected]) => {
  expect(buildCallLink(phone!)).toBe(expected);
});

test('an e-mail address cannot add headers to its mailto link', () => {
  expect(buildMailLink('a@example.edu?bcc=b')).toBe('mailto:a@example.edu%3Fbcc%3Db');
});

test('any one-letter edit of a known word is corrected', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[a-z]{3,12}$/),
      fc.nat(),
      fc.stringMatching(/^[a-z]$/),
      (word, offset, letter) => {
        const index = offset % (word.length - 1);
        const [head, current, tail] = [word.slice(0, index), word.charAt(index), word.slice(index + 1)];
        const typos = [
          head + tail,
          head + letter + tail,
          head + letter + current + tail,
          head + tail.charAt(0) + current + tail.slice(1),
        ];
        const suggestCorrections = createSpellChecker([word]);
        for (const typo of typos.filter((candidate) => candidate !== word))
          expect(suggestCorrections(typo)).toContainEqual([word]);
      },
    ),
  );
});

test('two known words without their space are split', () => {
  expect(createSpellChecker(['anna', 'muller'])('annamuller')).toEqual([['anna', 'muller']]);
});

test('links for one audience are featured ahead of links for everyone', () => {
  const buildLink = (id: string, ...audiences: Persona[]) => ({
    id,
    title: id,
    group: '',
    description: null,
    url: '',
    audiences,
  });
  const links = [
    buildLink('catalog'),
    buildLink('parking'),
    buildLink('gym', 'alumni', 'staff'),
    buildLink('giving', 'alumni'),
  ];
  expect(selectFeaturedLinks(links).map(({ id }) => id)).toEqual(['giving', 'gym', 'catalog']);
});

const searchTitles = (query: string) =>
  createTextSearch(
    [['Study rooms', 'In the library'], ['Main Library'], ['Library Café']],
    (texts) => texts,
  )(query).map(([title]) => title);

test('text search ranks a title prefix, then a title word, then other text', () => {
  expect(searchTitles('lib')).toEqual(['Library Café', 'Main Library', 'Study rooms']);
});

test('text search ignores case, accents and word order', () => {
  expect(searchTitles('CAFE lib')).toEqual(['Library Café']);
});

test('text search finds nothing for punctuation alone', () => {
  expect(searchTitles('??')).toEqual([]);
});
