async function openActions({ openTab, press }) {
  await openTab('Due');
  await press('Actions for Dana Whitfield, Drain');
}

async function openMoveSheet(helpers) {
  await openActions(helpers);
  await helpers.press('Move date');
}

const createTabScene = (name, expectedText, options) => ({
  name,
  ...options,
  async run(page, { openTab, waitForText }) {
    await openTab('Due');
    await waitForText(expectedText);
  },
});

export const scenes = [
  createTabScene('list', 'days overdue'),
  createTabScene('list-large', 'days overdue', { scenario: 'large' }),
  createTabScene('empty', 'Nothing due yet', { scenario: 'empty' }),
  createTabScene('error', 'Couldn’t load this', {
    prepare: ({ faults }) => {
      faults.failingReadPattern = /AS noteDate/;
    },
  }),
  {
    name: 'loading',
    prepare: ({ faults }) => {
      faults.pendingReadPattern = /AS noteDate/;
    },
    async run(page, { openTab }) {
      await openTab('Due');
      await page.getByLabel('Loading').last().waitFor();
    },
  },
  {
    name: 'only-later',
    async run(page, { openTab, press, waitForText }) {
      await openTab('Due');
      await press('Show only Later', 'checkbox');
      await waitForText(/^(Later in January|February)$/);
    },
  },
  {
    name: 'only-overdue-empty',
    async run(page, { services, openTab, press, waitForText }) {
      await openTab('Due');
      await waitForText('days overdue');
      await services.evaluate(({ clock }) => clock.setNow(new Date(2026, 11, 1)));
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      await press('Show only Overdue', 'checkbox');
      await waitForText('Nothing overdue');
    },
  },
  { name: 'actions', run: (page, helpers) => openActions(helpers) },
  { name: 'move', run: (page, helpers) => openMoveSheet(helpers) },
  {
    name: 'pick-date',
    async run(page, helpers) {
      await openMoveSheet(helpers);
      await helpers.press('Pick a date');
      await helpers.waitForText('New due date');
    },
  },
  {
    name: 'moved',
    async run(page, helpers) {
      await openMoveSheet(helpers);
      await helpers.press('A week');
      await helpers.waitForText('Moved to');
    },
  },
  {
    name: 'card',
    async run(page, { openCustomer, getControl }) {
      await openCustomer('Marcus Bell');
      await getControl('Actions for').scrollIntoViewIfNeeded();
    },
  },
];
