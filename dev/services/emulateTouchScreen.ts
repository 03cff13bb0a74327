const MAX_TAP_DISTANCE = 16;

// The second rule lets a list scroll under react-native-gesture-handler's swipe rows.
const STYLE_SHEET = `
input, textarea { outline: none; }
[data-testid$="-list"] [style*="touch-action"] { touch-action: pan-y !important; }`;

/** Removes the browser behaviours that a phone lacks, so that src/ need not handle them. */
export const emulateTouchScreen = () => {
  document.head.append(
    Object.assign(document.createElement('style'), {textContent: STYLE_SHEET}),
  );

  // A mouse swipe ends with a click, which would open the row.
  let startX = 0;
  window.addEventListener('pointerdown', event => (startX = event.clientX), {
    capture: true,
  });
  window.addEventListener(
    'click',
    event => {
      const isFromPointer = event.detail > 0;
      if (
        isFromPointer &&
        Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE
      ) {
        event.stopPropagation();
      }
    },
    {capture: true},
  );
};
