import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

// Each waits for its target to appear, as a user would.

type Name = string | RegExp;

const hiddenToo = { includeHiddenElements: true };

export async function tap(name: Name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function typeInto(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function openTab(name: string) {
  return tap(new RegExp(name), 'tab');
}

/** The drawer never slides open on the test renderer, so its entries stay hidden. */
export function findMenuEntry(name: string) {
  return waitFor(() =>
    within(screen.getByLabelText('Menu', hiddenToo)).getByText(name, hiddenToo),
  );
}

export async function openFromMenu(name: string) {
  fireEvent.press(await findMenuEntry(name));
}
