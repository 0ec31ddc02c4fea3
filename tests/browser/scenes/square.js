async function openSquare({ openTab, press }) {
  await openTab('Settings');
  await press('Square');
}

async function connect(helpers) {
  await openSquare(helpers);
  await helpers.press('Connect Square');
  await helpers.getControl('Confirm all').waitFor();
  await helpers.getControl('Update now').waitFor();
}

async function confirmAll(helpers) {
  await connect(helpers);
  await helpers.press('Confirm all');
  await helpers.press('Link customers');
  await helpers.getControl('Linked 4', 'radio').waitFor();
}

/** Sets the fake's `mode`, and moves the clock on so that the cache is stale. */
function setModeAnHourLater({ services }, mode) {
  return services.evaluate(({ square, clock }, nextMode) => {
    square.mode = nextMode;
    clock.setNow(new Date(clock.getNow().getTime() + 3_600_000));
  }, mode);
}

async function openCard(helpers, { name = 'Dana Whitfield', mode } = {}) {
  await confirmAll(helpers);
  await setModeAnHourLater(helpers, mode);
  await helpers.press('Back');
  await helpers.openTab('Customers');
  await helpers.openCustomer(name);
}

function createSignInScene(name, mode, expectedText) {
  return {
    name,
    query: { square: mode },
    async run(page, helpers) {
      await openSquare(helpers);
      await helpers.press('Connect Square');
      await helpers.waitForText(expectedText);
    },
  };
}

/** Returns a function that builds a scene: `start`, then a press on each name or `[name, role]`. */
function createSceneBuilder(start) {
  return (name, ...controls) => ({
    name,
    async run(page, helpers) {
      await start(helpers);
      for (const control of controls) {
        await helpers.press(...[control].flat());
      }
      await page.getByLabel('Loading').waitFor({ state: 'hidden' });
    },
  });
}

const createReviewScene = createSceneBuilder(connect);
const createConfirmedScene = createSceneBuilder(confirmAll);

function createFailedUpdateScene(name, mode, expectedText) {
  return {
    name,
    async run(page, helpers) {
      await connect(helpers);
      await setModeAnHourLater(helpers, mode);
      await helpers.press('Update now');
      await helpers.waitForText(expectedText);
    },
  };
}

function createCardScene(name, options, expectedText) {
  return {
    name,
    async run(page, helpers) {
      await openCard(helpers, options);
      await helpers.waitForText(expectedText);
      await page
        .getByRole('heading', { name: 'Transactions' })
        .evaluate(heading => heading.scrollIntoView());
    },
  };
}

export const scenes = [
  {
    name: 'not-set-up',
    query: { square: 'unconfigured' },
    run: (page, helpers) => openSquare(helpers),
  },
  { name: 'not-connected', run: (page, helpers) => openSquare(helpers) },
  createSignInScene('connecting', 'slow', 'Connecting…'),
  createSignInScene('cancelled', 'cancelled', 'Sign-in was canceled'),
  createSignInScene('denied', 'denied', 'wasn’t allowed'),
  {
    name: 'first-sync',
    query: { square: 'slow' },
    async run(page, helpers) {
      await openSquare(helpers);
      await helpers.press('Connect Square');
      await page.getByLabel('Updating').waitFor();
    },
  },
  createSignInScene('first-sync-failed', 'error', 'Square had a problem'),
  createFailedUpdateScene('reconnect', 'revoked', 'Sign in to Square again'),
  createFailedUpdateScene('matches-offline', 'offline', 'Can’t reach Square'),
  createReviewScene('matches'),
  createReviewScene('confirm-all', 'Confirm all'),
  createReviewScene('only-in-square', ['Only in Square', 'radio']),
  createReviewScene('import-all', ['Only in Square', 'radio'], 'Import all'),
  createReviewScene('skipped', 'Skip Amir', ['Skipped', 'radio']),
  createReviewScene('skipped-empty', ['Skipped', 'radio']),
  createReviewScene('linked-empty', ['Linked', 'radio']),
  createReviewScene('disconnect', 'Disconnect'),
  createConfirmedScene('ambiguous'),
  createConfirmedScene('choose', 'Choose'),
  createConfirmedScene('linked', ['Linked', 'radio']),
  createCardScene('card', {}, 'Last updated 1:00'),
  createCardScene('card-offline', { mode: 'offline' }, 'Can’t reach Square'),
  createCardScene('card-error', { mode: 'error' }, 'Square had a problem'),
  createCardScene('card-reconnect', { mode: 'revoked' }, 'Reconnect Square'),
  createCardScene('card-no-payments', { name: 'Amir Rahimi' }, 'No Square payments'),
  {
    name: 'card-disconnected',
    async run(page, helpers) {
      await confirmAll(helpers);
      await helpers.press('Disconnect');
      await helpers.press('Disconnect Square');
      await helpers.press('Back');
      await helpers.openTab('Customers');
      await helpers.openCustomer('Amir Rahimi');
      await helpers.getControl('Square is not connected').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'long-name',
    prepare: ({ square }) => {
      square.account.customers = [
        {
          id: 'SQ_LONG',
          company_name: 'Westminster Gardens Condominium Association, Incorporated',
          email_address: 'building.maintenance.committee@westminster-gardens.example.com',
        },
      ];
    },
    async run(page, helpers) {
      await connect(helpers);
      await helpers.getControl('Confirm Westminster').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'import-progress',
    async run(page, helpers) {
      await connect(helpers);
      await helpers.press('Only in Square', 'radio');
      await helpers.press('Import all');
      await helpers.services.evaluate(({ faults }) => {
        faults.pendingReadPattern = /FROM squareCustomer/;
      });
      await helpers.press('Import customers');
      await helpers.waitForText('Importing customers');
    },
  },
  {
    name: 'transactions',
    async run(page, helpers) {
      await openCard(helpers);
      await helpers.press('See all');
    },
  },
];
