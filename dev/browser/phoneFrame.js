const MAX_PHONE_WIDTH = 600;

export const isDesktopWindow = () => window.innerWidth > MAX_PHONE_WIDTH;

/** Shows public/index.html's phone frame. The app runs in its iframe, at a phone's window size. */
export function showPhoneFrame() {
  const frame = document.getElementById('phone-frame').content.cloneNode(true);
  frame.querySelector('iframe').src = window.location.href;
  document.getElementById('root').replaceChildren(frame);
}

/** Colours the status bar of the enclosing phone frame, if there is one. */
export function setFrameTheme({ isDark, backgroundColor }) {
  const phone = window.frameElement?.parentElement;
  phone?.style.setProperty('background-color', backgroundColor);
  phone?.style.setProperty('color', isDark ? 'white' : 'black');
}
