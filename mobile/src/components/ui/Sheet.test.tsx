import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { useToast } from '../../hooks/useToast';
import { SheetStackProvider } from '../providers/SheetStackProvider';
import { ToastProvider } from '../providers/ToastProvider';
import { Button } from './Button';
import { Sheet } from './Sheet';

jest.useFakeTimers();

const ANIMATION_TIME_MS = 1000;
const callbacks = { onClose: jest.fn(), onHidden: jest.fn() };
const navigation = { addListener: jest.fn() };

function Sheets({ openTitles }) {
  const showToast = useToast();
  return ['First', 'Second'].map((title) => (
    <Sheet key={title} title={title} isOpen={openTitles.includes(title)} {...callbacks}>
      <Button label="Save" onPress={() => showToast({ message: 'Not saved' })} />
    </Sheet>
  ));
}

function Providers({ children }) {
  return (
    <NavigationContext value={navigation}>
      <SheetStackProvider>
        <ToastProvider>{children}</ToastProvider>
      </SheetStackProvider>
    </NavigationContext>
  );
}

function finishAnimation() {
  return act(() => jest.advanceTimersByTimeAsync(ANIMATION_TIME_MS));
}

/** Waits for one sheet to leave and another to enter. */
async function setOpenSheets(...openTitles) {
  screen.rerender(<Sheets openTitles={openTitles} />);
  await finishAnimation();
  await finishAnimation();
}

function getShownTitles() {
  return screen.queryAllByRole('heading').map(({ props }) => props.children);
}

function emitModalEvent(handlerName) {
  act(() => screen.UNSAFE_getByType(Modal).props[handlerName]());
}

beforeEach(async () => {
  jest.clearAllMocks();
  render(<Sheets openTitles={[]} />, { wrapper: Providers });
  await setOpenSheets('First');
});

it('shows only the most recently opened sheet', async () => {
  await setOpenSheets('First', 'Second');

  expect(getShownTitles()).toEqual(['Second']);
});

it('does not call onHidden for a covered sheet', async () => {
  await setOpenSheets('First', 'Second');

  expect(callbacks.onHidden).not.toHaveBeenCalled();
});

it('returns to a covered sheet', async () => {
  await setOpenSheets('First', 'Second');

  await setOpenSheets('First');

  expect(getShownTitles()).toEqual(['First']);
});

it('opens a sheet after an open one has unmounted', async () => {
  screen.rerender(<></>);

  await setOpenSheets('Second');

  expect(getShownTitles()).toEqual(['Second']);
});

it('closes on Android back', () => {
  emitModalEvent('onRequestClose');

  expect(callbacks.onClose).toHaveBeenCalled();
});

it('closes when its screen loses focus', () => {
  const [, emitBlur] = navigation.addListener.mock.calls.find(([eventName]) => eventName === 'blur');

  emitBlur();

  expect(callbacks.onClose).toHaveBeenCalled();
});

it('shows a toast inside its modal', () => {
  fireEvent.press(screen.getByText('Save'));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Not saved')).toBe(screen.getByText('Not saved'));
});

it('ignores a tap while it closes', () => {
  screen.rerender(<Sheets openTitles={[]} />);

  fireEvent.press(screen.getByText('Save'));

  expect(screen.queryByText('Not saved')).toBeNull();
});

if (Platform.OS === 'ios') {
  it('opens the next sheet only after iOS has dismissed the previous one', async () => {
    emitModalEvent('onShow');
    await setOpenSheets('Second');
    expect(getShownTitles()).toEqual([]);

    emitModalEvent('onDismiss');

    expect(getShownTitles()).toEqual(['Second']);
  });
} else {
  it('opens the next sheet without an onDismiss event on Android', async () => {
    emitModalEvent('onShow');

    await setOpenSheets('Second');

    expect(getShownTitles()).toEqual(['Second']);
  });
}
