import { screen, within } from '@testing-library/react-native';
import type { MapContent } from '@/lib/map/protocol';

export type ScreenElement = typeof screen.root;

const CONTROL_ROLES = /^(button|checkbox|link|radio|switch|tab)$/;

/** The control that has `name` as its label or as one of its texts. */
export function getControl(name: string | RegExp): ScreenElement {
  return screen.getByRole(CONTROL_ROLES, { name });
}

export function queryControl(name: string | RegExp): ScreenElement | null {
  return screen.queryByRole(CONTROL_ROLES, { name });
}

/** The texts inside `element`, joined with " | ". */
export function getElementText(element: ScreenElement): string {
  return within(element)
    .queryAllByText(/./)
    .map((text) => text.children.map(getNodeText).join('').replace(/\s/g, ' '))
    .join(' | ');
}

function getNodeText(node: ScreenElement | string): string {
  return typeof node === 'string' ? node : node.children.map(getNodeText).join('');
}

/** Everything that a screen reader can reach at the moment. */
export function getScreenText(): string {
  return getElementText(screen.root);
}

/** The drawn rows of the visible list, top first. FlashList recycles cells in any order. */
export function getRows(): ScreenElement[] {
  return screen.root
    .findAll(({ type, props }) => typeof type === 'string' && typeof props.index === 'number')
    .filter((cell) => within(cell).queryAllByText(/./).length > 0)
    .sort((first, second) => first.props.index - second.props.index);
}

export function getRowTexts(): string[] {
  return getRows().map(getElementText);
}

/** The first text of each row. */
export function getRowTitles(): string[] {
  return getRowTexts().map((text) => text.split(' | ')[0]!);
}

export function getMap(): ScreenElement {
  return screen.getByLabelText('Map');
}

export function getMapContent(): MapContent {
  return getMap().props.content;
}
