import { SAFE_LINK } from '@campus/core/rich-text';
import { Button, Dialog, DialogActions, DialogContent, DialogTitle, TextField } from '@mui/material';
import type { Editor } from '@tiptap/react';
import { type ReactNode, type SyntheticEvent, useState } from 'react';

interface PromptProps {
  title: string;
  label: string;
  hint: string;
  initial?: string;
  accepts: (answer: string) => boolean;
  onAnswer: (answer: string) => void;
  onClose: () => void;
}

function Prompt({ title, label, hint, initial = '', accepts, onAnswer, onClose }: PromptProps): ReactNode {
  const [typed, setTyped] = useState(initial);
  const [refused, setRefused] = useState(false);
  function submit(event: SyntheticEvent): void {
    event.preventDefault();
    // React would pass the event on to the record's form, which this dialog is opened from.
    event.stopPropagation();
    if (!accepts(typed.trim())) return setRefused(true);
    onClose();
    onAnswer(typed.trim());
  }
  return (
    <Dialog open fullWidth maxWidth="xs" onClose={onClose}>
      <form onSubmit={submit}>
        <DialogTitle>{title}</DialogTitle>
        <DialogContent sx={{ pb: 0 }}>
          <TextField
            autoFocus
            label={label}
            helperText={hint}
            error={refused}
            value={typed}
            onChange={({ target }) => setTyped(target.value)}
          />
        </DialogContent>
        <DialogActions sx={{ p: 3, pt: 2 }}>
          <Button onClick={onClose}>Cancel</Button>
          <Button type="submit" variant="contained">
            Done
          </Button>
        </DialogActions>
      </form>
    </Dialog>
  );
}

interface Props {
  editor: Editor;
  onClose: () => void;
}

export function LinkPrompt({ editor, onClose }: Props): ReactNode {
  function link(href: string): void {
    const chain = editor.chain().focus().extendMarkRange('link');
    if (!href) chain.unsetLink().run();
    else if (editor.state.selection.empty && !editor.isActive('link'))
      chain.insertContent({ type: 'text', text: href, marks: [{ type: 'link', attrs: { href } }] }).run();
    else chain.setLink({ href }).run();
  }
  return (
    <Prompt
      title="Link"
      label="Address"
      hint="Start with https://, mailto: or tel:. Leave it empty to remove the link."
      initial={editor.getAttributes('link').href as string | undefined}
      accepts={(href) => !href || SAFE_LINK.test(href)}
      onAnswer={link}
      onClose={onClose}
    />
  );
}

export function PicturePrompt({ editor, url, onClose }: Props & { url: string }): ReactNode {
  return (
    <Prompt
      title="Insert a picture"
      label="Describe the picture"
      hint="Read aloud to people who can't see it."
      accepts={Boolean}
      onAnswer={(alt) => editor.chain().focus().setImage({ src: url, alt }).run()}
      onClose={onClose}
    />
  );
}
