import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from './FormScrollView';

/** Lays out a viewport of 200 points above the keyboard, with a focused input of 52 points at `inputTop`. */
function renderAboveKeyboard(inputTop) {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 300, 52) });
  render(<FormScrollView testID="form" />);
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height: 200 } } });
}

beforeEach(() => jest.clearAllMocks());

it('scrolls a covered input into view, with room for its error', () => {
  renderAboveKeyboard(400);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 300 });
});

it('does not scroll for a visible input', () => {
  renderAboveKeyboard(40);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
