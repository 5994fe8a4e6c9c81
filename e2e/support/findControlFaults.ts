/**
 * Runs in the page. Describes each control that has no role, no name or a target under 48 px.
 * `controlSelector` matches the elements that have a control's role.
 */
export function findControlFaults(controlSelector: string): string[] {
  const MIN_TARGET_SIZE_PX = 48;

  /** react-native-web gives every enabled Pressable this cursor, and its children inherit it. */
  function hasPointerCursor(element: Element): boolean {
    return getComputedStyle(element).cursor === 'pointer';
  }

  function describeFaults(element: HTMLElement): string[] {
    const name = (element.ariaLabel ?? element.innerText).replace(/\p{Co}/gu, '').trim();
    const { width, height } = element.getBoundingClientRect();
    const isTooSmall = Math.round(Math.min(width, height)) < MIN_TARGET_SIZE_PX;
    return [
      ...(element.matches(controlSelector) ? [] : [`no role: ${name}`]),
      ...(name ? [] : [`no name: ${element.outerHTML}`]),
      ...(isTooSmall ? [`target of ${width} × ${height} px: ${name}`] : []),
    ];
  }

  return [...document.querySelectorAll<HTMLElement>('#root *')]
    .filter((element) => !element.closest('[aria-hidden=true]') && element.checkVisibility())
    .filter(
      (element) =>
        element.matches(controlSelector) ||
        (hasPointerCursor(element) && !hasPointerCursor(element.parentElement!)),
    )
    .flatMap(describeFaults);
}
