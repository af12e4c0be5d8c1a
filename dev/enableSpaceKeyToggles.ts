const TOGGLE_SELECTOR = '[role="checkbox"], [role="radio"], [role="switch"]';

/** react-native-web maps the space key to a press only for the button role. */
export function enableSpaceKeyToggles(): void {
  document.addEventListener('keydown', event => {
    const { key, target } = event;
    if (
      key === ' ' &&
      target instanceof HTMLElement &&
      target.matches(TOGGLE_SELECTOR)
    ) {
      event.preventDefault();
      target.click();
    }
  });
}
