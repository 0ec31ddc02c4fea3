/** Returns the shortcuts that scenes and browser tests receive. */
export async function createPageHelpers(page) {
  // A string matches the start of the accessible name, so 'Due' finds 'Due, 2 overdue'.
  const getControl = (name, role = 'button') =>
    page
      .getByRole(role, { name: typeof name === 'string' ? buildPrefixPattern(name) : name })
      .last();
  const press = (name, role) => getControl(name, role).click();
  const fill = (label, text) =>
    getControl(label, 'textbox').or(getControl(label, 'searchbox')).fill(text);

  return {
    /** A JSHandle: `services.evaluate(({ camera }) => …)` runs in the page. */
    services: await page.evaluateHandle(() => window.vanbookServices),
    getControl,
    press,
    fill,
    openTab: label => press(label, 'tab'),
    waitForText: text => page.getByText(text).filter({ visible: true }).first().waitFor(),
    async openCustomer(name) {
      await fill('Search', name);
      await press(name);
    },
    /** Presses the button `name` and answers its file chooser with paths or in-memory files. */
    async chooseFiles(name, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(name)]);
      await chooser.setFiles(files);
    },
  };
}

function buildPrefixPattern(text) {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}`);
}
