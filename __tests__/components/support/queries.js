import { screen, within } from '@testing-library/react-native';
import { getFocusedInput } from './fakeKeyboard';

export const QUICK_ENTRY = 'Add a task';

export const getField = (label) => screen.getByLabelText(label);

export const getFocusedFieldLabel = () => getFocusedInput()?.props['aria-label'] ?? null;

export const queryHeading = (name) => screen.queryByRole('heading', { name });

/** Returns the text of each task row from top to bottom, with "✓ " before a completed one. */
export function getTaskTexts() {
  return screen.queryAllByRole('checkbox').map(({ props }) => {
    const checkMark = props.accessibilityState.checked ? '✓ ' : '';
    return checkMark + props.accessibilityLabel;
  });
}

export function getListTitles() {
  return screen
    .queryAllByTestId('list-row')
    .map((row) => within(row).getAllByText(/./)[0].props.children);
}
