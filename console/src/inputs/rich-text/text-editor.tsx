import type { RichText } from '@campus/core/rich-text';
import { richTextFromHtml } from '@campus/core/rich-text-from-html';
import { richTextToHtml } from '@campus/core/rich-text-to-html';
import { styled } from '@mui/material';
import { Image } from '@tiptap/extension-image';
import { EditorContent, Node, useEditor } from '@tiptap/react';
import { StarterKit } from '@tiptap/starter-kit';
import { type ReactNode, useState } from 'react';
import { Toolbar } from './toolbar';

// Only what the app can draw, so that pasted text looks here as it will there.
const extensions = [
  StarterKit.configure({
    code: false,
    codeBlock: false,
    horizontalRule: false,
    strike: false,
    underline: false,
    link: { openOnClick: false, defaultProtocol: 'https' },
  }),
  Image,
  Node.create({
    name: 'caption',
    group: 'block',
    content: 'inline*',
    parseHTML: () => [{ tag: 'figcaption' }],
    renderHTML: () => ['figcaption', 0],
  }),
];

const Frame = styled('div')(({ theme: { palette, shape } }) => ({
  border: `1px solid ${palette.grey[500]}`,
  borderRadius: shape.borderRadius,
  '&:has(.tiptap:focus)': { outline: `2px solid ${palette.text.primary}`, outlineOffset: -2 },
  '& .tiptap.tiptap': {
    minHeight: '12rem',
    maxHeight: '65vh',
    overflowY: 'auto',
    padding: '0 14px',
    outline: 'none',
    lineHeight: 1.6,
  },
  '& :is(h1, h2, h3, h4, h5, h6)': { fontSize: '1.125rem' },
  '& li p': { margin: '4px 0' },
  '& a': { color: palette.info.main },
  '& img': {
    display: 'block',
    maxWidth: '100%',
    maxHeight: 280,
    marginBlock: 14,
    borderRadius: shape.borderRadius,
  },
  '& .ProseMirror-selectednode': { outline: `2px solid ${palette.info.main}` },
  '& blockquote': { margin: 0, paddingLeft: 14, borderLeft: `3px solid ${palette.divider}` },
  '& figcaption': { fontSize: '0.8125rem', color: palette.text.secondary },
}));

interface Props {
  label: string;
  initial: RichText;
  onChange: (text: RichText) => void;
}

export function TextEditor({ label, initial, onChange }: Props): ReactNode {
  const [content] = useState(() => richTextToHtml(initial));
  const editor = useEditor({
    extensions,
    content,
    editorProps: { attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': label } },
    onUpdate: (update) => onChange(richTextFromHtml(update.editor.getHTML())),
  });
  return (
    <Frame>
      <Toolbar editor={editor} />
      <EditorContent editor={editor} />
    </Frame>
  );
}
