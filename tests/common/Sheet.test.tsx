import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
} from '@testing-library/react-native';
import { useState } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  ScrollView,
  Text,
  TextInput,
} from 'react-native';
import Toast from 'react-native-toast-message';

import { Sheet, useDiscardGuard } from '../../src/components/Sheet';
import { SheetHost } from '../../src/components/SheetHost';
import { TextField } from '../../src/components/TextField';
import { showSuccessToast } from '../../src/components/toast';

function NoteForm() {
  const [text, setText] = useState('');
  useDiscardGuard(text !== '');
  return <TextField label="Note" value={text} onChangeText={setText} />;
}

const onClose = jest.fn();
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  render(
    <SheetHost>
      <Text>Profile</Text>
      <Sheet label="Add note" onClose={onClose}>
        <NoteForm />
      </Sheet>
    </SheetHost>,
  );
});

test('the back button closes the sheet instead of the screen', () => {
  const [, handleBackPress] = addBackListener.mock.lastCall;
  act(() => expect(handleBackPress()).toBe(true));
  expect(onClose).toHaveBeenCalled();
});

test('typed text is kept when the user declines to discard it', () => {
  fireEvent.changeText(screen.getByLabelText('Note'), 'Call back');
  pressButton('Close');
  pressButton('Keep editing');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Call back');
  expect(onClose).not.toHaveBeenCalled();
});

test('the sheet closes when the user discards typed text', () => {
  fireEvent.changeText(screen.getByLabelText('Note'), 'Call back');
  pressButton('Close');
  pressButton('Discard');
  expect(onClose).toHaveBeenCalled();
});

test('screen readers cannot reach the screen behind the sheet', () => {
  expect(isHiddenFromAccessibility(screen.getByText('Profile', { hidden: true }))).toBe(true);
});

test('VoiceOver’s escape gesture closes the sheet', () => {
  fireEvent(screen.getByLabelText('Add note'), 'accessibilityEscape');
  expect(onClose).toHaveBeenCalled();
});

test('opening the sheet dismisses the screen’s keyboard', () => {
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a sheet that shrinks above the keyboard scrolls to the focused field and its label', () => {
  const focusedInput = { measureLayout: (_content, reportLayout) => reportLayout(0, 400) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(focusedInput);
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  fireEvent(screen.getByLabelText('Add note'), 'layout');
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 360, animated: false });
});

test('a toast stays clear of an open keyboard', () => {
  const show = jest.spyOn(Toast, 'show');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  showSuccessToast({ title: 'Saved' });
  expect(show).toHaveBeenCalledWith(expect.objectContaining({ position: 'top' }));
});

test('a toast announces its action', () => {
  showSuccessToast({ title: 'Saved', action: { label: 'Undo', onPress: jest.fn() } });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Saved Undo is available',
  );
});
