import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { runAction, waitUntilSettled } from './clock';
import { phone } from './phone';
import { getControl, type ScreenElement } from './queries';

export async function fireElementEvent(
  element: ScreenElement,
  eventName: string,
  ...payload: unknown[]
): Promise<void> {
  fireEvent(element, eventName, ...payload);
  await waitUntilSettled();
}

/** Presses each named control in turn. */
export async function press(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await fireElementEvent(getControl(name), 'press');
}

/** Presses twice before any promise of the first press has settled. */
export async function pressTwice(name: string): Promise<void> {
  const control = getControl(name);
  fireEvent.press(control);
  await fireElementEvent(control, 'press');
}

export function openTab(name: string): Promise<void> {
  return fireElementEvent(screen.getByLabelText(name), 'press');
}

export function enterText(label: string, text: string): Promise<void> {
  return fireElementEvent(screen.getByLabelText(label), 'changeText', text);
}

export function pullToRefresh(): Promise<void> {
  const [control] = screen
    .UNSAFE_getAllByType(RefreshControl)
    .filter((candidate) => !isHiddenFromAccessibility(candidate));
  if (!control) throw new Error('The visible screen has no RefreshControl');
  return fireElementEvent(control, 'refresh');
}

export function pressHardwareBack(): Promise<void> {
  return runAction(phone.system.pressBack);
}

export async function resetApp(): Promise<void> {
  await openTab('Settings');
  await press('Reset app', 'Delete everything');
}

/** Presses a filter or a choice whose text also occurs in the rows below it. */
export function pressChip(name: string): Promise<void> {
  return fireElementEvent(screen.getByRole(/^(checkbox|radio)$/, { name }), 'press');
}
