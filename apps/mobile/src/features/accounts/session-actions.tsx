import { deleteAccount, signOut } from '@shuttle/domain/contract/accounts';
import { formatCount } from '@shuttle/domain/format';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { callApi } from '../../api/client';
import { endSession } from '../../api/session';
import type { IconName } from '../../ui/icon';
import { LinkRow } from '../../ui/list-row';
import { ConfirmSheet } from '../../ui/sheet';
import { useQueuedActions } from '../runs/action-queue';

type SessionAction = {
  title: string;
  icon: IconName;
  message: string;
  isDestructive?: boolean;
  send: () => Promise<void>;
};

// Each needs the server: signing out only on the phone would leave its pushes arriving.
const SESSION_ACTIONS: SessionAction[] = [
  {
    title: 'Sign out',
    icon: 'signOut',
    message: 'Everything saved for your account is removed from this device.',
    send: () => callApi(signOut, { body: { everywhere: false } }),
  },
  {
    title: 'Sign out everywhere',
    icon: 'signOut',
    message: 'You are signed out on this device and on every other one.',
    send: () => callApi(signOut, { body: { everywhere: true } }),
  },
  {
    title: 'Delete account',
    icon: 'close',
    isDestructive: true,
    message:
      'Your name, email, card and requests are removed for good. Amounts and dates of past trips stay in our books, tied to no one.',
    send: () => callApi(deleteAccount),
  },
];

function SessionActionSheet({ action, onClose }: { action: SessionAction; onClose: () => void }) {
  const unsentCount = useQueuedActions().length;
  const mutation = useMutation({ mutationFn: action.send, onSuccess: endSession });
  const unsentMessage = `${formatCount(unsentCount, 'change')} from your run must be sent first. Find a signal and wait a moment.`;

  return (
    <ConfirmSheet
      title={`${action.title}?`}
      message={unsentCount > 0 ? unsentMessage : action.message}
      error={mutation.error}
      onClose={onClose}
      actions={[
        {
          label: action.title,
          variant: action.isDestructive ? 'danger' : 'primary',
          isDisabled: unsentCount > 0,
          isBusy: mutation.isPending,
          onPress: mutation.mutate,
        },
      ]}
    />
  );
}

export function SessionActions() {
  const [openAction, setOpenAction] = useState<SessionAction | null>(null);
  return (
    <>
      {SESSION_ACTIONS.map((action) => (
        <LinkRow
          key={action.title}
          icon={action.icon}
          title={action.title}
          tone={action.isDestructive ? 'negative' : undefined}
          onPress={() => setOpenAction(action)}
        />
      ))}
      {openAction && <SessionActionSheet action={openAction} onClose={() => setOpenAction(null)} />}
    </>
  );
}
