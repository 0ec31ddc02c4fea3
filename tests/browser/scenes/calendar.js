async function pressToggle({ openCustomer, press }) {
  await openCustomer('Dana Whitfield');
  await press('New service note');
  await press('Add to my calendar', 'switch');
}

async function openSettingsSheet(page, { openTab, press }) {
  await openTab('Settings');
  await press('Calendar,');
  await page.getByLabel('Loading').waitFor({ state: 'hidden' });
}

async function revealText(page, text) {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
}

/** Queues every Due entry, then makes the app notice it as it does on return to the foreground. */
async function queueAllDueDates(page, { services, waitForText }) {
  await waitForText('Amir Rahimi');
  await services.evaluate(({ database }) =>
    database.run('UPDATE serviceNote SET addToCalendar = 1'),
  );
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

const grantAccess = ({ calendar }) => {
  calendar.permission = 'granted';
};

const removeCalendars = ({ calendar }) => {
  Object.assign(calendar, { permission: 'granted', calendars: [] });
};

export const scenes = [
  {
    name: 'choose',
    async run(page, helpers) {
      await pressToggle(helpers);
      await helpers.getControl('Work', 'radio').waitFor();
    },
  },
  {
    name: 'toggle-on',
    async run(page, helpers) {
      await pressToggle(helpers);
      await helpers.press('Work', 'radio');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
      await revealText(page, /^Work$/);
    },
  },
  {
    name: 'toggle-denied',
    prepare: ({ calendar }) => {
      calendar.promptAnswer = 'denied';
    },
    async run(page, helpers) {
      await pressToggle(helpers);
      await helpers.waitForText('Open Settings');
    },
  },
  {
    name: 'toggle-no-calendar',
    prepare: removeCalendars,
    async run(page, helpers) {
      await pressToggle(helpers);
      await helpers.waitForText('has no calendar');
    },
  },
  { name: 'settings', prepare: grantAccess, run: openSettingsSheet },
  { name: 'settings-no-access', run: openSettingsSheet },
  {
    name: 'settings-no-calendar',
    prepare: removeCalendars,
    run: openSettingsSheet,
  },
  {
    name: 'access-notice',
    async run(page, helpers) {
      await queueAllDueDates(page, helpers);
      await helpers.openTab('Due');
      await helpers.getControl('Add due dates to calendar').waitFor();
    },
  },
  {
    name: 'sync-failed',
    prepare: ({ calendar }) => {
      Object.assign(calendar, { permission: 'granted', failingMethods: ['createEvent'] });
    },
    async run(page, helpers) {
      await queueAllDueDates(page, helpers);
      await helpers.openCustomer('Dana Whitfield');
      await revealText(page, 'Retry');
    },
  },
];
