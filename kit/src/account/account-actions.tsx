import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { signOut } from '../data';
import { ListGroup, ListRow, showErrorToast, showToast, Spinner, useConfirm } from '../ui';
import { deleteAccount, downloadAccountData } from './account-requests';
import { useInfoLinks } from './use-info-links';

function DownloadRow(): ReactNode {
  const download = useMutation({ mutationFn: downloadAccountData, onError: showErrorToast });
  return (
    <ListRow
      icon={Download}
      title="Download my data"
      trailing={download.isPending && <Spinner label="Preparing your data" />}
      onPress={download.mutate}
    />
  );
}

function DeleteAccountRow({ warning }: { warning: string }): ReactNode {
  const confirm = useConfirm();
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast('Your account has been deleted.'),
    onError: showErrorToast,
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: `${warning} Payment records stay, without your name. This can't be undone.`,
      confirmLabel: 'Delete my account',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <ListRow
      icon={Trash}
      color="danger"
      title="Delete account"
      trailing={deletion.isPending && <Spinner label="Deleting your account" />}
      onPress={() => void confirmDeletion()}
    />
  );
}

/** The legal documents, data download, sign-out and deletion. `deletionWarning` says what is erased. */
export function AccountActions({ deletionWarning }: { deletionWarning: string }): ReactNode {
  return (
    <ListGroup>
      {useInfoLinks().map(({ label, onPress }) => (
        <ListRow key={label} icon={FileText} title={label} onPress={onPress} />
      ))}
      <DownloadRow />
      <ListRow icon={LogOut} title="Sign out" onPress={() => void signOut()} />
      <DeleteAccountRow warning={deletionWarning} />
    </ListGroup>
  );
}
