import { updateProfile } from '@campus/core/features/accounts/contract';
import { useEffect, useRef } from 'react';
import { useOnline, useRuntime } from '../../data';
import { usePersona, useSession } from '../../session';
import { useNotificationStatus } from '../../shell';

/** Tells the server which persona is in force and whether alerts are allowed. A failure is only logged. */
export function RegisterPersona(): null {
  const { api, session } = useRuntime();
  const signedIn = useSession().status === 'signed-in';
  const online = useOnline();
  const persona = usePersona();
  const permission = useNotificationStatus().status?.permission;
  const registered = useRef(session.state().profile);

  useEffect(() => {
    const pushEnabled = permission === 'granted';
    const known = registered.current?.persona === persona && registered.current.pushEnabled === pushEnabled;
    if (known || !signedIn || !online || !permission) return;
    registered.current = null;
    api(updateProfile, { persona, pushEnabled }).then(
      (profile) => (registered.current = profile),
      console.warn,
    );
  }, [api, signedIn, online, persona, permission]);
  return null;
}
