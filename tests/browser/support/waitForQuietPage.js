const QUIET_PERIOD_MS = 300;
const TIMEOUT_MS = 3000;

function waitForQuietDom([quietPeriodMs, timeoutMs]) {
  return new Promise(resolve => {
    let quietTimer = setTimeout(finish, quietPeriodMs);
    const observer = new MutationObserver(() => {
      clearTimeout(quietTimer);
      quietTimer = setTimeout(finish, quietPeriodMs);
    });
    function finish() {
      observer.disconnect();
      resolve();
    }
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    setTimeout(finish, timeoutMs);
  });
}

/** Resolves when the DOM has stopped changing, or after TIMEOUT_MS of continuous change. */
export function waitForQuietPage(page) {
  return page.evaluate(waitForQuietDom, [QUIET_PERIOD_MS, TIMEOUT_MS]);
}
