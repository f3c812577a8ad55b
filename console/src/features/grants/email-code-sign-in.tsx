import {
  CODE_DIGITS,
  CODE_MINUTES,
  redeemEmailCode,
  requestEmailCode,
} from '@campus/core/features/grants/email-code-contract';
import { Alert, Button, Divider, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Form, TextInput } from 'react-admin';
import { schemaResolver } from '../../content/editor/schema-resolver';
import { api } from '../../data/api';
import { useCampus } from '../../data/use-campus';
import { session } from '../../session/session';

const emailResolver = schemaResolver(requestEmailCode.input);
const codeResolver = schemaResolver(redeemEmailCode.input);

function EmailForm({ onSent }: { onSent: (email: string) => void }): ReactNode {
  const { mutate, error, isPending } = useMutation({
    async mutationFn(values: object) {
      const input = requestEmailCode.input.parse(values);
      await api(requestEmailCode, input);
      onSent(input.email);
    },
  });
  return (
    <Form
      resolver={emailResolver}
      onSubmit={(values: object) => mutate(values)}
      noValidate
      disableInvalidFormNotification
    >
      <Stack spacing={1} useFlexGap>
        {error && <Alert severity="error">{error.message}</Alert>}
        <TextInput
          source="email"
          label="E-mail address"
          type="email"
          autoComplete="email"
          autoFocus
          helperText="The one that your invitation came to."
        />
        <Button type="submit" variant="outlined" size="large" disabled={isPending}>
          Send me a code
        </Button>
      </Stack>
    </Form>
  );
}

function CodeForm({ email, onRestart }: { email: string; onRestart: () => void }): ReactNode {
  const { mutate, error, isPending } = useMutation({
    async mutationFn(values: object) {
      await session.adopt(await api(redeemEmailCode, redeemEmailCode.input.parse(values)));
    },
  });
  return (
    <Form
      defaultValues={{ email }}
      resolver={codeResolver}
      onSubmit={(values: object) => mutate(values)}
      noValidate
      disableInvalidFormNotification
    >
      <Stack spacing={1} useFlexGap>
        <Alert severity={error ? 'error' : 'info'} sx={{ overflowWrap: 'anywhere' }}>
          {error?.message ?? `If ${email} was invited, a code is on its way.`}
        </Alert>
        <TextInput
          source="code"
          label="Code"
          helperText={`${CODE_DIGITS} digits. It works once, for ${CODE_MINUTES} minutes.`}
          autoComplete="one-time-code"
          autoFocus
          slotProps={{ htmlInput: { inputMode: 'numeric' } }}
        />
        <Button type="submit" variant="outlined" size="large" disabled={isPending}>
          Sign in with the code
        </Button>
        <Button onClick={onRestart}>Ask for a new code</Button>
      </Stack>
    </Form>
  );
}

/** Sign-in for invited outside editors. Renders nothing unless mail is configured. */
export function EmailCodeSignIn(): ReactNode {
  const { offers } = useCampus().config;
  const [isOpen, setIsOpen] = useState(false);
  const [recipient, setRecipient] = useState<string>();

  if (!offers.mail) return null;
  if (!isOpen) return <Button onClick={() => setIsOpen(true)}>Sign in with an e-mailed code</Button>;
  return (
    <>
      <Divider />
      {recipient ? (
        <CodeForm email={recipient} onRestart={() => setRecipient(undefined)} />
      ) : (
        <EmailForm onSent={setRecipient} />
      )}
    </>
  );
}
