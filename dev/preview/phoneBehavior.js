import { AccessibilityInfo, BackHandler, Dimensions, Keyboard, TextInput } from 'react-native';

const DEFAULT_FONT_SIZE = 16;
const TOUCH_SLOP = 10;
const TRANSITION_SHEET_ID = 'ReanimatedCustomWebAnimationsStyle';

/** Escape acts as Android's Back: the newest handler that returns true consumes it. */
function emulateBackButton() {
  const handlers = new Set();
  BackHandler.addEventListener = (_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  };
  window.addEventListener(
    'keydown',
    (event) => {
      // An open menu handles Escape itself.
      if (event.key !== 'Escape' || document.querySelector('[role="menu"]')) return;
      [...handlers].reverse().some((handler) => handler());
    },
    { capture: true },
  );
}

/**
 * A phone calls `onLayout` when a view moves, and lists rely on that. react-native-web calls it
 * only on a resize, or when an element is observed anew.
 */
function emulateLayoutEvents() {
  window.ResizeObserver = class extends ResizeObserver {
    #elements = new WeakSet();

    constructor(callback) {
      super(callback);
      new MutationObserver((mutations) => {
        const parents = new Set(mutations.map((mutation) => mutation.target));
        const siblings = [...parents].flatMap((parent) => [...parent.children]);
        for (const element of siblings.filter((sibling) => this.#elements.has(sibling))) {
          this.unobserve(element);
          this.observe(element);
        }
      }).observe(document.body, { childList: true, subtree: true });
    }

    observe(element) {
      this.#elements.add(element);
      super.observe(element);
    }

    unobserve(element) {
      this.#elements.delete(element);
      super.unobserve(element);
    }
  };
}

/**
 * A phone starts the layout transitions of a commit together. In a browser, Reanimated inserts one
 * row's keyframes and then measures the next row, so the document is restyled once for each row.
 */
function batchLayoutTransitions() {
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function insertBatchedRule(rule, index) {
    const insert = () => insertRule.call(this, rule, index);
    return this.ownerNode?.id === TRANSITION_SHEET_ID ? queueMicrotask(insert) : insert();
  };
}

/** A phone puts the cursor at the end of a field that code focuses, and scrolls nothing. */
function emulateFocus() {
  const { focus } = HTMLElement.prototype;
  HTMLElement.prototype.focus = function focusAtEnd() {
    focus.call(this, { preventScroll: true });
    if (this.matches('textarea, input:not([inputmode])')) this.selectionStart = this.value.length;
  };
}

/** On a phone a swipe or a drag cancels the press under it. A mouse would still click. */
function cancelPressOnDrag() {
  let startPoint = null;
  let isDragging = false;
  const listen = (type, listener) => window.addEventListener(type, listener, { capture: true });

  listen('pointerdown', ({ x, y, target }) => {
    startPoint = target.matches('input, textarea') ? null : { x, y };
    isDragging = false;
  });
  listen('pointermove', ({ x, y, buttons, target }) => {
    if (!startPoint || !buttons || isDragging) return;
    isDragging = Math.hypot(x - startPoint.x, y - startPoint.y) > TOUCH_SLOP;
    // react-native-web ends the current press on this event.
    if (isDragging) target.dispatchEvent(new DragEvent('dragstart', { bubbles: true }));
  });
  listen('click', (event) => {
    if (isDragging && event.detail > 0) event.stopPropagation();
  });
}

/** The browser's font size setting acts as the system's. */
function emulateSystemFontSize() {
  const fontScale =
    parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;
  const applyFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}

/** Supplies what a phone has and react-native-web lacks. */
export function emulatePhoneBehavior() {
  emulateBackButton();
  emulateLayoutEvents();
  batchLayoutTransitions();
  emulateFocus();
  cancelPressOnDrag();
  emulateSystemFontSize();
  // BottomSheetTextInput calls this on blur, and react-native-web has only its former name.
  TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();
  Keyboard.metrics = () => undefined;
  // react-native-web always reports a screen reader.
  AccessibilityInfo.isScreenReaderEnabled = async () => false;
}
