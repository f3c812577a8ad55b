import { SAFE_LINK } from '@campus/core/rich-text';
import { TextField } from '@mui/material';
import type { Editor } from '@tiptap/react';
import { type ReactNode, useState } from 'react';
import { FormDialog } from '../../ui/form-dialog';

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
  function submitAnswer(): void {
    if (!accepts(typed.trim())) return setRefused(true);
    onClose();
    onAnswer(typed.trim());
  }
  return (
    <FormDialog title={title} submitLabel="Done" onSubmit={submitAnswer} onClose={onClose}>
      <TextField
        autoFocus
        label={label}
        helperText={hint}
        error={refused}
        value={typed}
        onChange={({ target }) => setTyped(target.value)}
      />
    </FormDialog>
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
