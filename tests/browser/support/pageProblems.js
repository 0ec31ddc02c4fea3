// Logged by libraries about their browser builds, which the phone does not run.
const LIBRARY_WARNING_PATTERNS = [
  /props\.pointerEvents is deprecated/,
  /`useNativeDriver` is not supported/,
  /Reduced motion setting is enabled/,
];

/** Returns an array that collects console problems, page errors and requests outside `origin`. */
export async function watchPageProblems(page, origin) {
  const problems = [];
  page.on('pageerror', error => problems.push(`Page error: ${error.stack ?? error.message}`));
  page.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !LIBRARY_WARNING_PATTERNS.some(pattern => pattern.test(message.text()))) {
      problems.push(`Console ${message.type()}: ${message.text()}`);
    }
  });
  await page.route(
    url => url.origin !== origin,
    route => {
      problems.push(`Request outside the preview server: ${route.request().url()}`);
      return route.abort();
    },
  );
  return problems;
}

/** Returns one message for each visible control without a role or an accessible name. */
export function findAccessibilityProblems(page) {
  const controls = page.locator('[tabindex="0"], a[href], button, input, textarea');
  return controls.filter({ visible: true }).evaluateAll(elements =>
    elements.flatMap(element => {
      if (element.closest('[aria-hidden="true"]')) {
        return [];
      }
      const hasRole = element.matches('[role], a, button, input, textarea');
      const label = element.ariaLabel ?? element.ariaLabelledByElements?.[0]?.textContent;
      const hasName = Boolean((label ?? element.innerText).trim());
      const description = element.innerText || element.outerHTML.slice(0, 300);
      return hasRole && hasName
        ? []
        : [`Control without a ${hasRole ? 'name' : 'role'}: ${description}`];
    }),
  );
}
