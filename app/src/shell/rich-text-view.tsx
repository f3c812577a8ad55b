import type { Block, RichText, Span } from '@campus/core/rich-text';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text as InlineText, View } from 'react-native';
import { useDevice } from '../data';
import { Inline, Picture, space, Stack, Text, useColors } from '../ui';
import { useOpenOutside } from './use-open-outside';

function Link({ href, children }: { href: string; children: ReactNode }): ReactNode {
  const { links } = useDevice();
  const openOutside = useOpenOutside();
  const color = useColors().brand;

  async function openLink(): Promise<void> {
    if (/^https?:/i.test(href)) await links.openPage(href);
    else await openOutside(href, "This device can't open that link.");
  }

  return (
    <InlineText
      role="link"
      // In a browser, only an anchor with `href` is activated by the Enter key.
      {...(Platform.OS === 'web' && { href })}
      onPress={(event) => {
        event.preventDefault();
        void openLink();
      }}
      style={[styles.link, { color }]}
    >
      {children}
    </InlineText>
  );
}

function SpanView({ text, bold, italic, href }: Span): ReactNode {
  const content = <InlineText style={[bold && styles.bold, italic && styles.italic]}>{text}</InlineText>;
  return href ? <Link href={href}>{content}</Link> : content;
}

function BlockView({ block, itemNumber }: { block: Block; itemNumber: number }): ReactNode {
  const borderColor = useColors().brand;
  if (block.kind === 'picture') return <Picture url={block.url} alt={block.alt} ratio={3 / 2} />;

  const spans = block.spans.map((span, index) => <SpanView key={index} {...span} />);
  switch (block.kind) {
    case 'paragraph':
      return <Text selectable>{spans}</Text>;
    case 'heading':
      return (
        <Text kind="section" heading={2} style={styles.heading}>
          {spans}
        </Text>
      );
    case 'caption':
      return (
        <Text kind="detail" tone="muted">
          {spans}
        </Text>
      );
    case 'quote':
      return (
        <View style={[styles.quote, { borderColor }]}>
          <Text selectable style={styles.italic}>
            {spans}
          </Text>
        </View>
      );
    case 'bullet':
    case 'numbered':
      return (
        <Inline align="start">
          <Text tone="muted" tabular style={styles.marker}>
            {block.kind === 'bullet' ? '•' : `${itemNumber}.`}
          </Text>
          <Text selectable>{spans}</Text>
        </Inline>
      );
  }
}

/** The 1-based position of `blocks[index]` in its run of numbered items. */
function getItemNumber(blocks: RichText, index: number): number {
  let count = 0;
  while (blocks[index - count]?.kind === 'numbered') count += 1;
  return count;
}

/** Renders rich text with native text components, so markup from a feed is never interpreted. */
export function RichTextView({ blocks }: { blocks: RichText }): ReactNode {
  return (
    <Stack>
      {blocks.map((block, index) => (
        <BlockView key={index} block={block} itemNumber={getItemNumber(blocks, index)} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: '600' },
  italic: { fontStyle: 'italic' },
  link: { textDecorationLine: 'underline' },
  heading: { marginTop: space.sm },
  quote: { borderLeftWidth: 3, paddingLeft: space.lg, marginVertical: space.xs },
  marker: { flexShrink: 0, minWidth: space.lg },
});
