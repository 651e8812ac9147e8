import type { AllowedMove, MoveRequest } from '@chef-hire/core/engagements/moves';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useOfflineReason } from '../data';
import { Button, Row, showErrorToast, Stack, Text, useConfirm } from '../ui';
import { moveEngagement } from './engagement-queries';
import { MoveReasonSheet } from './move-reason-sheet';

interface MoveButtonsProps {
  engagement: Engagement;
  /** Whether the chef has ticked the allergy confirmation. */
  allergiesConfirmed?: boolean;
  /** Replaces the parties' route, which an operator cannot use. */
  sendMove?: (request: MoveRequest) => Promise<unknown>;
}

interface MoveButtonProps extends Required<MoveButtonsProps> {
  move: AllowedMove;
  isDisabled: boolean;
}

function MoveButton({
  engagement,
  move,
  allergiesConfirmed,
  sendMove,
  isDisabled,
}: MoveButtonProps): ReactNode {
  const { action, label, endsEarly } = move;
  const confirm = useConfirm();
  const [isAskingReason, setIsAskingReason] = useState(false);
  const mutation = useMutation({
    mutationFn: (request: MoveRequest) => sendMove(request),
    onError: showErrorToast,
  });

  function confirmCancellation(): Promise<boolean> {
    return confirm({
      title: `Cancel this ${engagement.kind}?`,
      message: "You get a full refund of everything that hasn't been served.",
      confirmLabel: 'Yes, cancel',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
  }

  async function startMove(): Promise<void> {
    if (move.needsReason || action === 'decline') setIsAskingReason(true);
    else if (action !== 'cancel' || (await confirmCancellation())) {
      mutation.mutate({ action, allergiesConfirmed, reason: '' });
    }
  }

  return (
    <>
      <Button
        label={label}
        variant={endsEarly ? 'secondary' : 'primary'}
        grow={!endsEarly || engagement.allowedMoves.length === 1}
        isDisabled={isDisabled}
        isPending={mutation.isPending}
        onPress={() => void startMove()}
      />
      {isAskingReason && (
        <MoveReasonSheet
          engagement={engagement}
          move={move}
          onSubmit={(reason) => sendMove({ action, allergiesConfirmed, reason })}
          onClose={() => setIsAskingReason(false)}
        />
      )}
    </>
  );
}

/** One button for each move that the server allows the viewer, with the main one last. */
export function MoveButtons({
  engagement,
  allergiesConfirmed = false,
  sendMove = (request) => moveEngagement(engagement.id, request),
}: MoveButtonsProps): ReactNode {
  const offlineReason = useOfflineReason();
  const moves = [...engagement.allowedMoves].sort(
    (first, second) => Number(second.endsEarly) - Number(first.endsEarly),
  );
  if (moves.length === 0) return null;

  function getDisabledReason(move: AllowedMove): string | undefined {
    if (move.needsAllergyConfirmation && !allergiesConfirmed) {
      return 'Confirm the allergy to accept.';
    }
    return move.disabledReason ?? offlineReason;
  }
  const disabledReason = moves.map(getDisabledReason).find((reason) => reason !== undefined);

  return (
    <Stack gap={4}>
      <Row wrap>
        {moves.map((move) => (
          <MoveButton
            key={move.action}
            engagement={engagement}
            move={move}
            allergiesConfirmed={allergiesConfirmed}
            sendMove={sendMove}
            isDisabled={getDisabledReason(move) !== undefined}
          />
        ))}
      </Row>
      {disabledReason !== undefined && (
        <Text size="small" color="muted" align="center">
          {disabledReason}
        </Text>
      )}
    </Stack>
  );
}
