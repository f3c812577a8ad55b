import BoldIcon from '@mui/icons-material/FormatBold';
import ItalicIcon from '@mui/icons-material/FormatItalic';
import BulletsIcon from '@mui/icons-material/FormatListBulleted';
import NumbersIcon from '@mui/icons-material/FormatListNumbered';
import QuoteIcon from '@mui/icons-material/FormatQuote';
import PictureIcon from '@mui/icons-material/ImageOutlined';
import LinkIcon from '@mui/icons-material/Link';
import HeadingIcon from '@mui/icons-material/Title';
import { Box, ToggleButton } from '@mui/material';
import { type ChainedCommands, type Editor, useEditorState } from '@tiptap/react';
import { type ReactNode, useState } from 'react';
import { FileButton } from '../../ui/file-button';
import { PICTURE_TYPES, usePictureUpload } from '../use-picture-upload';
import { LinkPrompt, PicturePrompt } from './prompts';

const styles = [
  { name: 'bold', label: 'Bold', Icon: BoldIcon, toggle: (chain: ChainedCommands) => chain.toggleBold() },
  {
    name: 'italic',
    label: 'Italic',
    Icon: ItalicIcon,
    toggle: (chain: ChainedCommands) => chain.toggleItalic(),
  },
  {
    name: 'heading',
    label: 'Heading',
    Icon: HeadingIcon,
    toggle: (chain: ChainedCommands) => chain.toggleHeading({ level: 2 }),
  },
  {
    name: 'bulletList',
    label: 'Bulleted list',
    Icon: BulletsIcon,
    toggle: (chain: ChainedCommands) => chain.toggleBulletList(),
  },
  {
    name: 'orderedList',
    label: 'Numbered list',
    Icon: NumbersIcon,
    toggle: (chain: ChainedCommands) => chain.toggleOrderedList(),
  },
  {
    name: 'blockquote',
    label: 'Quotation',
    Icon: QuoteIcon,
    toggle: (chain: ChainedCommands) => chain.toggleBlockquote(),
  },
];

export function Toolbar({ editor }: { editor: Editor }): ReactNode {
  const [linking, setLinking] = useState(false);
  const [picture, setPicture] = useState<string>();
  const upload = usePictureUpload(setPicture);
  const active = useEditorState({
    editor,
    selector: () => ['link', ...styles.map(({ name }) => name)].filter((name) => editor.isActive(name)),
  });

  return (
    <Box
      role="group"
      aria-label="Formatting"
      sx={{
        display: 'flex',
        flexWrap: 'wrap',
        gap: 0.25,
        p: 0.5,
        borderBottom: 1,
        borderColor: 'divider',
        '& > button': { minWidth: 0, p: 0.875, border: 0 },
      }}
    >
      {styles.map(({ name, label, Icon, toggle }) => (
        <ToggleButton
          key={name}
          value={name}
          title={label}
          aria-label={label}
          selected={active.includes(name)}
          onClick={() => toggle(editor.chain().focus()).run()}
        >
          <Icon fontSize="small" />
        </ToggleButton>
      ))}
      <ToggleButton
        value="link"
        title="Link"
        aria-label="Link"
        selected={active.includes('link')}
        onClick={() => setLinking(true)}
      >
        <LinkIcon fontSize="small" />
      </ToggleButton>
      <FileButton
        title="Insert a picture"
        aria-label="Insert a picture"
        accept={PICTURE_TYPES}
        loading={upload.isPending}
        onFile={upload.mutate}
        sx={{ color: 'action.active' }}
      >
        <PictureIcon fontSize="small" />
      </FileButton>
      {linking && <LinkPrompt editor={editor} onClose={() => setLinking(false)} />}
      {picture && <PicturePrompt editor={editor} url={picture} onClose={() => setPicture(undefined)} />}
    </Box>
  );
}
