import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderWithProviders } from '../../test/renderWithProviders';
import { AppText, Avatar, Button, ProgressBar, QueryView, Sheet, showToast, Stepper } from '.';

const renderComponent = (element) => renderWithProviders(element, { account: null });

describe('QueryView', () => {
  const renderQuery = (query) =>
    renderComponent(
      <QueryView query={{ error: null, fetchStatus: 'idle', refetch: jest.fn(), ...query }}>
        {(text) => <AppText>{text}</AppText>}
      </QueryView>,
    );

  it('keeps cached data after a failed refetch', async () => {
    await renderQuery({ data: 'Cached', error: new Error('refetch failed') });

    expect(screen.getByText('Cached')).toBeOnTheScreen();
  });

  it('shows the skeleton during the first fetch', async () => {
    await renderQuery({ fetchStatus: 'fetching' });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('refetches on Retry', async () => {
    const refetch = jest.fn();
    const { user } = await renderQuery({ error: new Error('fetch failed'), refetch });

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(refetch).toHaveBeenCalledTimes(1);
  });
});

describe('Sheet with unsaved changes', () => {
  it.each([
    ['Discard', 1],
    ['Keep editing', 0],
  ])('after "%s" has called onClose %d times', async (answer, expectedCallCount) => {
    const onClose = jest.fn();
    const { user } = await renderComponent(
      <Sheet isVisible hasUnsavedChanges title="Log food" onClose={onClose}>
        {null}
      </Sheet>,
    );
    await user.press(await screen.findByRole('button', { name: 'Close' }));

    await user.press(await screen.findByRole('button', { name: answer }));

    await waitFor(() => expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen());
    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
  });
});

test('a loading Button ignores presses', async () => {
  const onPress = jest.fn();
  const { user } = await renderComponent(<Button label="Save" isLoading onPress={onPress} />);

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('Undo on a toast runs its callback', async () => {
  const onUndo = jest.fn();
  const { user } = await renderComponent(
    <Button label="Delete" onPress={() => showToast('Deleted', { onUndo })} />,
  );
  await user.press(screen.getByRole('button', { name: 'Delete' }));

  await user.press(await screen.findByText('Undo'));

  expect(onUndo).toHaveBeenCalledTimes(1);
});

test('a toast is announced to VoiceOver', async () => {
  const { user } = await renderComponent(<Button label="Save" onPress={() => showToast('Saved')} />);

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith('Saved', {
    queue: true,
  });
});

test('Stepper clamps the last step to its maximum', async () => {
  const onChange = jest.fn();
  const { user } = await renderComponent(
    <Stepper label="servings" value={2.9} min={1} max={3} step={0.25} onChange={onChange} />,
  );

  await user.press(screen.getByRole('button', { name: 'Increase servings' }));

  expect(onChange).toHaveBeenCalledWith(3);
});

test.each([
  [1.4, 100],
  [NaN, 0],
])('ProgressBar reports the progress %d as %d percent', async (progress, expectedPercent) => {
  await renderComponent(<ProgressBar label="Water" progress={progress} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercent });
});

test.each([
  [' maya  de la cruz ', 'MC'],
  ['Cher', 'C'],
])('Avatar abbreviates %j as %s', async (name, expectedInitials) => {
  await renderComponent(<Avatar name={name} />);

  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});
