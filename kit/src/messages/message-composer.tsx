import { messageInputSchema, type MessageInput } from '@chef-hire/core/messages/schemas';
import { useMutation } from '@tanstack/react-query';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef, type ReactNode } from 'react';
import { Platform, type TextInput } from 'react-native';
import { createId, createPersistedStore, useOfflineReason } from '../data';
import { getErrorMessage } from '../format';
import { IconButton, TextField } from '../ui';
import { sendMessage } from './message-queries';

/** Unsent text by engagement id, so that leaving the screen loses nothing. */
const useDraftStore = createPersistedStore<Partial<Record<string, MessageInput>>>(
  'message-drafts',
  {},
);

/** Each edit gets a new id, so that only a retry of the same text counts as a repeat. */
function saveDraft(engagementId: string, text: string): void {
  useDraftStore.setState({ [engagementId]: text === '' ? undefined : { id: createId(), text } });
}

/** Keeps whatever was typed while `sentText` was being sent. */
function removeSentText(engagementId: string, sentText: string): void {
  const currentText = useDraftStore.getState()[engagementId]?.text ?? '';
  if (currentText.startsWith(sentText)) saveDraft(engagementId, currentText.slice(sentText.length));
}

export function MessageComposer({ engagementId }: { engagementId: string }): ReactNode {
  const draft = useDraftStore((drafts) => drafts[engagementId]);
  const offlineReason = useOfflineReason();
  const inputRef = useRef<TextInput>(null);
  const mutation = useMutation({
    mutationFn: (message: MessageInput) => sendMessage(engagementId, message),
    onSuccess: (_result, { text }) => removeSentText(engagementId, text),
    // On the web, Enter blurs the field.
    onSettled: () => inputRef.current?.focus(),
  });

  const validation = draft?.text.trim() ? messageInputSchema.safeParse(draft) : undefined;
  const sendError = mutation.isError ? getErrorMessage(mutation.error) : undefined;
  const canSend = validation?.success === true && !offlineReason && !mutation.isPending;

  function sendDraft(): void {
    if (draft && canSend) mutation.mutate(draft);
  }

  return (
    <TextField
      ref={inputRef}
      label="Message"
      isLabelHidden
      placeholder="Write a message"
      value={draft?.text ?? ''}
      error={validation?.error?.issues[0]?.message ?? sendError}
      hint={offlineReason}
      // A browser's multiline field neither grows with its text nor submits on Enter.
      multiline={Platform.OS !== 'web'}
      submitBehavior="submit"
      enterKeyHint="send"
      onChangeText={(text) => saveDraft(engagementId, text)}
      onSubmitEditing={sendDraft}
      trailing={
        <IconButton
          icon={SendHorizontal}
          color="brand"
          label="Send"
          isDisabled={!canSend}
          onPress={sendDraft}
        />
      }
    />
  );
}
