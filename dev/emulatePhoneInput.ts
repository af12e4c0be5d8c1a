const TOGGLE_SELECTOR = '[role="checkbox"], [role="radio"], [role="switch"]';
const CONTROL_SELECTOR = `[role="button"], ${TOGGLE_SELECTOR}`;

function findClosest({ target }: Event, selector: string) {
  return target instanceof Element
    ? target.closest<HTMLElement>(selector)
    : null;
}

/** react-native-web maps the space key to a press only for the button role. */
function enableSpaceKeyToggles() {
  document.addEventListener('keydown', event => {
    const toggle = findClosest(event, TOGGLE_SELECTOR);
    if (event.key === ' ' && toggle !== null) {
      event.preventDefault();
      toggle.click();
    }
  });
}

/**
 * A mouse press would move the focus at once. An error shown on blur would then
 * shift the control, and a closing sheet would scroll to a recycled card.
 */
function preventFocusOnPress() {
  document.addEventListener('mousedown', event => {
    if (findClosest(event, CONTROL_SELECTOR) !== null) {
      event.preventDefault();
    }
  });
  document.addEventListener('mouseup', event => {
    if (
      findClosest(event, CONTROL_SELECTOR) !== null &&
      document.activeElement instanceof HTMLElement
    ) {
      document.activeElement.blur();
    }
  });
}

/** A touch long press would end in a click on the sheet that it opened. */
function preventClickAfterLongPress() {
  document.addEventListener('touchend', event => {
    const isModalOpen = document.querySelector('[aria-modal="true"]') !== null;
    const isBeneathModal = findClosest(event, '#root') !== null;
    if (isModalOpen && isBeneathModal && event.cancelable) {
      event.preventDefault();
    }
  });
}

export function emulatePhoneInput(): void {
  enableSpaceKeyToggles();
  preventFocusOnPress();
  preventClickAfterLongPress();
}
