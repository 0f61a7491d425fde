import { BottomSheetTextInput, BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { isBlankText, isTextTooLong, isValidText } from '../helpers/validation';
import { useTheme } from '../hooks/contexts';
import { useAvailableHeight, useSheetBottomPadding } from '../hooks/useLayout';
import { useOpenOverlay } from '../hooks/useOverlays';
import { useSheet } from '../hooks/useSheet';
import { AppText } from './AppText';
import { ConfirmationDialog } from './ConfirmationDialog';
import { ErrorMessage } from './ErrorMessage';
import { LengthCounter } from './LengthCounter';
import { Sheet } from './Sheet';
import { TextButton } from './TextButton';
import { TextField } from './TextField';

// Cancel, the title and Save share one row, which a narrow phone fits up to this text scale.
const MAX_HEADER_SCALE = 1.3;

/**
 * Edits one text. `onSave(text)` returns a message if it was refused, and the sheet then keeps the
 * text. `renderAccessory(text, setText)` draws below the field.
 */
export function TextSheet({
  title,
  initialText,
  limits,
  onSave,
  onClose,
  renderAccessory,
  ...fieldProps
}) {
  const { tw } = useTheme();
  const paddingBottom = useSheetBottomPadding();
  const maxFieldHeight = Math.max(48, useAvailableHeight() * 0.4);
  const openOverlay = useOpenOverlay();
  const sheet = useSheet(onClose);
  const inputRef = useRef(null);
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState(null);
  const [wasKeyboardVisible] = useState(() => Keyboard.isVisible());
  const isValid = isValidText(text, limits);
  const isChanged = text !== initialText;

  // The sheet learns the keyboard's height only from an event, so an open keyboard must reopen.
  useEffect(() => {
    if (!wasKeyboardVisible) return;
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      subscription.remove();
      inputRef.current.focus();
    });
    Keyboard.dismiss();
    return () => subscription.remove();
  }, [wasKeyboardVisible]);

  function closeSheet() {
    inputRef.current.blur();
    sheet.close();
  }

  function saveText() {
    if (!isValid || sheet.isClosing) return;
    // Saving unchanged text would override an edit that another device made meanwhile.
    const refusalMessage = isChanged ? onSave(text) : null;
    if (refusalMessage) setErrorMessage(refusalMessage);
    else closeSheet();
  }

  function confirmDiscard() {
    openOverlay(ConfirmationDialog, {
      title: 'Discard changes?',
      message: 'What you typed hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      onConfirm: closeSheet,
    });
  }

  return (
    <Sheet
      controller={sheet}
      label={title}
      onDismiss={isChanged && !isBlankText(text) ? confirmDiscard : undefined}
    >
      <BottomSheetView style={{ paddingBottom }}>
        <View style={tw`-mt-1.5 mb-1.5 flex-row items-center px-1`}>
          <TextButton
            label="Cancel"
            variant="body"
            maxScale={MAX_HEADER_SCALE}
            onPress={closeSheet}
          />
          <AppText
            role="heading"
            variant="bodyStrong"
            maxScale={MAX_HEADER_SCALE}
            style={tw`flex-1 pr-3 text-center`}
          >
            {title}
          </AppText>
          <TextButton
            label="Save"
            variant="bodyStrong"
            maxScale={MAX_HEADER_SCALE}
            disabled={!isValid}
            onPress={saveText}
          />
        </View>
        <View style={tw`px-4`}>
          <TextField
            ref={inputRef}
            autoFocus={!wasKeyboardVisible}
            Input={BottomSheetTextInput}
            value={text}
            isInvalid={Boolean(errorMessage) || isTextTooLong(text, limits)}
            returnKeyType="done"
            submitBehavior="submit"
            style={{ maxHeight: maxFieldHeight }}
            onChangeText={setText}
            onSubmitEditing={saveText}
            {...fieldProps}
          />
          <ErrorMessage message={errorMessage} />
          <LengthCounter text={text} limits={limits} />
        </View>
        {renderAccessory?.(text, setText)}
      </BottomSheetView>
    </Sheet>
  );
}
