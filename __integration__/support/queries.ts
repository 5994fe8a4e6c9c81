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

function getNodeText(node: ScreenElement | string): string {
  return typeof node === 'string' ? node : node.children.map(getNodeText).join('');
}

/** Non-breaking spaces become plain ones. */
function joinTexts(texts: ScreenElement[]): string {
  return texts.map(getNodeText).join(' | ').replace(/\s/g, ' ');
}

/** The texts inside `element`, joined with " | ". */
export function getElementText(element: ScreenElement): string {
  return joinTexts(within(element).queryAllByText(/./));
}

/** Everything that a screen reader can reach at the moment. */
export function getScreenText(): string {
  return getElementText(screen.root);
}

function findAncestor(
  element: ScreenElement,
  isMatch: (ancestor: ScreenElement) => boolean,
): ScreenElement | null {
  const { parent } = element;
  return parent === null || isMatch(parent) ? parent : findAncestor(parent, isMatch);
}

/** The texts of each visible FlashList cell. A cell has the `index` of its row. */
function getTextsByCell(): Map<ScreenElement, ScreenElement[]> {
  const textsByCell = new Map<ScreenElement, ScreenElement[]>();
  for (const text of screen.queryAllByText(/./)) {
    const cell = findAncestor(
      text,
      ({ type, props }) => String(type) === 'View' && 'index' in props,
    );
    if (cell) textsByCell.set(cell, [...(textsByCell.get(cell) ?? []), text]);
  }
  return textsByCell;
}

/** The drawn rows of the visible list, top first. FlashList recycles its cells in any order. */
export function getRowTexts(): string[] {
  return [...getTextsByCell()]
    .sort(([first], [second]) => first.props.index - second.props.index)
    .map(([, texts]) => joinTexts(texts));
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

/** The element that handles the visible list's touches and scrolling. */
export function getList(): ScreenElement {
  const [cell] = getTextsByCell().keys();
  const list = cell && findAncestor(cell, ({ type }) => String(type) === 'RCTScrollView');
  if (!list) throw new Error('The visible screen has no list with rows');
  return list;
}
