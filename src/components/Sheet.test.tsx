import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

import { renderWithProviders } from '../../test/renderWithProviders';
import { Button, LabeledField, Sheet, SheetFooter, TextField } from '.';

/** With the padding below it, the footer covers 72 points. */
const FOOTER_HEIGHT = 52;
const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

function reportHeight(element, height: number) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });
}

/** Returns a `measureLayout` that reports a view of 60 points at `top` in the sheet's content. */
const createMeasureLayout = (top: number) => (_content, onSuccess) => onSuccess(0, top, 320, 60);

function setFocusedInputTop(top: number) {
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: createMeasureLayout(top) });
}

function FormSheet() {
  const [error, setError] = useState<string>();
  return (
    <Sheet isVisible title="Ingredient" onClose={jest.fn()}>
      <TextField label="Amount" />
      <LabeledField label="Allergens" error={error}>
        {null}
      </LabeledField>
      <SheetFooter>
        <Button label="Done" onPress={() => setError('Choose one.')} />
      </SheetFooter>
    </Sheet>
  );
}

async function renderSheet(viewportHeight: number) {
  const result = await renderWithProviders(<FormSheet />, { account: null });
  reportHeight(await screen.findByRole('button', { name: 'Done' }), FOOTER_HEIGHT);
  reportHeight(screen.UNSAFE_getByType(ScrollView), viewportHeight);
  scrollTo.mockClear();
  return result;
}

afterEach(() => jest.restoreAllMocks());

test('scrolls the focused input above the footer when the keyboard shrinks the sheet', async () => {
  await renderSheet(560);
  setFocusedInputTop(300);

  reportHeight(screen.UNSAFE_getByType(ScrollView), 280);

  // The input ends at 360, its margin at 388, and the footer starts at 208.
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 180, animated: false });
});

test('scrolls an input that is focused behind the footer into view', async () => {
  await renderSheet(280);
  setFocusedInputTop(200);

  fireEvent(screen.getByText('Ingredient'), 'focus');

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 80, animated: false });
});

test('does not scroll for a focused input that is above the footer', async () => {
  await renderSheet(560);
  setFocusedInputTop(100);

  reportHeight(screen.UNSAFE_getByType(ScrollView), 280);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('scrolls a labeled field into view when it gets an error', async () => {
  const { user } = await renderSheet(280);
  jest.mocked(View.prototype.measureLayout).mockImplementationOnce(createMeasureLayout(500));

  await user.press(screen.getByRole('button', { name: 'Done' }));

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 380, animated: false });
});

test('scrolls to the top when the content gains a footer', async () => {
  await renderWithProviders(<FormSheet />, { account: null });
  const button = await screen.findByRole('button', { name: 'Done' });
  fireEvent.scroll(screen.UNSAFE_getByType(BottomSheetScrollView.type), {
    nativeEvent: { contentOffset: { y: 400 } },
  });
  scrollTo.mockClear();

  reportHeight(button, FOOTER_HEIGHT);

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 0, animated: false });
});
