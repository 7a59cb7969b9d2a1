import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { Sheet, useDiscardGuard } from '../../src/components/Sheet';
import { TextField } from '../../src/components/TextField';

function NoteForm() {
  const [text, setText] = useState('');
  useDiscardGuard(text !== '');
  return <TextField label="Note" value={text} onChangeText={setText} />;
}

const onClose = jest.fn();
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  render(
    <Sheet label="Add note" onClose={onClose}>
      <NoteForm />
    </Sheet>,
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
