import type { ChapterInvitation } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAcceptInvitation, useLeaveChapter } from '../../hooks/useChapters';
import { confirmDestructiveAction } from '../../lib/dialogs';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Panel } from '../Panel';
import { PressableArea } from '../PressableArea';
import { cardStyles } from './cardStyles';
import { ChapterBadge } from './ChapterBadge';

/** With `onPress`, the description is truncated and a tap leads to the whole of it. */
type Props = { invitation: ChapterInvitation; onPress?(): void; onDeclined?(): void };

export function InvitationCard({ invitation, onPress, onDeclined }: Props): ReactElement {
  const { id, name, description } = invitation;
  const acceptInvitation = useAcceptInvitation();
  const declineInvitation = useLeaveChapter();
  // A recycled list row can show another invitation while a request is pending.
  const isAccepting = acceptInvitation.isPending && acceptInvitation.variables === id;
  const isDeclining = declineInvitation.isPending && declineInvitation.variables === id;

  function confirmDecline(): void {
    confirmDestructiveAction({
      title: 'Decline this invitation?',
      message: `You will need a new invitation to join "${name}".`,
      confirmLabel: 'Decline',
      onConfirm: () => declineInvitation.mutate(id, { onSuccess: onDeclined }),
    });
  }

  const summary = (
    <>
      <View style={cardStyles.row}>
        <ChapterBadge name={name} />
        <View style={cardStyles.fill}>
          <AppText weight="semibold">{name}</AppText>
          <AppText size="small" color="secondaryText">
            Invites you to join
          </AppText>
        </View>
      </View>
      {description ? (
        <AppText size="small" numberOfLines={onPress ? 3 : undefined}>
          {description}
        </AppText>
      ) : null}
    </>
  );

  return (
    <Panel style={cardStyles.card}>
      <View style={cardStyles.content}>
        {onPress ? (
          <PressableArea onPress={onPress} style={cardStyles.column}>
            {summary}
          </PressableArea>
        ) : (
          summary
        )}
        <View style={cardStyles.row}>
          <ActionButton
            label="Decline"
            accessibilityLabel={`Decline ${name}`}
            variant="outlined"
            isBusy={isDeclining}
            isDisabled={isAccepting}
            onPress={confirmDecline}
            style={cardStyles.fill}
          />
          <ActionButton
            label="Accept"
            accessibilityLabel={`Accept ${name}`}
            isBusy={isAccepting}
            isDisabled={isDeclining}
            onPress={() => acceptInvitation.mutate(id)}
            style={cardStyles.fill}
          />
        </View>
      </View>
    </Panel>
  );
}
