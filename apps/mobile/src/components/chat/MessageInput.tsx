import { messageBodySchema } from '@tiebeam/contracts';
import { useEffect, useRef, type ComponentType, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAttachmentPicker } from '../../hooks/useAttachmentPicker';
import { useMessageDraft } from '../../hooks/useChatState';
import { useColors, useStyles } from '../../hooks/useStyles';
import type { MessageDraft } from '../../lib/chat/messageDrafts';
import { useChatClient } from '../../state/ChatContext';
import { useOverlay } from '../../state/OverlayContext';
import { defineStyles, fontFamilies, radius, spacing, textSizes, TOUCH_TARGET_SIZE } from '../../theme';
import { ErrorNotice } from '../ErrorNotice';
import { IconButton } from '../IconButton';
import { Spinner } from '../Spinner';
import { MessageQuote } from './MessageQuote';

export type MessageInputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

type Props = { conversationId: string; InputComponent?: MessageInputComponent };

/** The only part of a chat that reads the draft, so a keystroke renders no message. */
export function MessageInput({ conversationId, InputComponent = TextInput }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const colors = useColors();
  const { showMenu, showToast } = useOverlay();
  const { messageDrafts, typingTracker } = useChatClient();
  const { text, replyTo } = useMessageDraft(conversationId);
  const picker = useAttachmentPicker(conversationId);
  const inputRef = useRef<TextInput>(null);
  const validationMessage = messageBodySchema.safeParse(text).error?.issues[0]?.message ?? null;

  useEffect(() => {
    if (replyTo) inputRef.current?.focus();
  }, [replyTo]);

  function showStorageError(): void {
    showToast('Your message could not be saved on this phone.');
  }

  function updateDraft(changes: Partial<MessageDraft>): void {
    messageDrafts.updateDraft(conversationId, changes).catch(showStorageError);
  }

  function changeText(nextText: string): void {
    updateDraft({ text: nextText });
    if (nextText) typingTracker.reportTyping(conversationId);
  }

  return (
    <View style={styles.container}>
      <ErrorNotice message={validationMessage} />
      {replyTo && (
        <View style={styles.replyRow}>
          <MessageQuote quote={replyTo} style={styles.quote} />
          <IconButton
            icon="close"
            label="Cancel reply"
            color="secondaryText"
            onPress={() => updateDraft({ replyTo: undefined })}
          />
        </View>
      )}
      <View style={styles.inputRow}>
        {picker.isImporting ? (
          <Spinner aria-label="Preparing attachment" style={styles.spinner} />
        ) : (
          <IconButton
            icon="add-circle-outline"
            label="Attach"
            color="link"
            onPress={() => showMenu({ items: picker.menuItems })}
          />
        )}
        <InputComponent
          ref={inputRef}
          accessibilityLabel="Message text"
          placeholder="Message"
          placeholderTextColor={colors.secondaryText}
          multiline
          value={text}
          onChangeText={changeText}
          style={styles.input}
        />
        <View style={styles.sendButton}>
          <IconButton
            icon="arrow-up"
            label="Send"
            color="onPrimary"
            isDisabled={text.trim() === '' || validationMessage !== null}
            onPress={() => void messageDrafts.sendDraft(conversationId).catch(showStorageError)}
          />
        </View>
      </View>
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  container: { gap: spacing.sm, padding: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  replyRow: { flexDirection: 'row', alignItems: 'center' },
  quote: { flex: 1, marginHorizontal: spacing.sm },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end' },
  spinner: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: textSizes.body.fontSize,
  },
  sendButton: { marginLeft: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
