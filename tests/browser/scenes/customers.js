const SEARCH_LABEL = 'Search customers and jobs';

const createSearchScene = (name, query, expectedText) => ({
  name,
  async run(page, { fill, waitForText }) {
    await fill(SEARCH_LABEL, query);
    await waitForText(expectedText);
  },
});

const createCardScene = (name, customerName) => ({
  name,
  async run(page, { openCustomer, getControl }) {
    await openCustomer(customerName);
    await getControl('New service note').waitFor();
    await page.getByLabel('Loading').waitFor({ state: 'hidden' });
  },
});

export const scenes = [
  { name: 'list', run: (page, { waitForText }) => waitForText('Amir Rahimi') },
  {
    name: 'list-by-next-due',
    async run(page, { press, waitForText }) {
      await press('Next due', 'radio');
      await waitForText('Dana Whitfield');
    },
  },
  {
    name: 'list-later-due-date',
    async run(page, { fill, press, waitForText }) {
      await fill(SEARCH_LABEL, 'am');
      await press('Next due', 'radio');
      await waitForText(/^Due [A-Z]/);
    },
  },
  {
    name: 'list-serif',
    query: { font: 'serif' },
    run: (page, { waitForText }) => waitForText('Amir Rahimi'),
  },
  {
    name: 'list-empty',
    scenario: 'empty',
    run: (page, { waitForText }) => waitForText('No customers yet'),
  },
  {
    name: 'list-loading',
    prepare: ({ faults }) => {
      faults.pendingReadPattern = /earlierServices/;
    },
    run: page => page.getByLabel('Loading').last().waitFor(),
  },
  {
    name: 'list-error',
    prepare: ({ faults }) => {
      faults.failingReadPattern = /earlierServices/;
    },
    run: (page, { waitForText }) => waitForText('Couldn’t load this'),
  },
  createSearchScene('search-repeating-service', 'marcus', 'Marcus Bell'),
  createSearchScene('search-jobs', 'anode', 'Jobs'),
  createSearchScene('search-unknown-number', '773 555 9999', 'No customer matches'),
  createCardScene('card', 'Dana Whitfield'),
  createCardScene('card-long-name', 'Westminster'),
  createCardScene('card-name-only', 'Walt'),
  {
    name: 'card-menu',
    async run(page, { openCustomer, press, waitForText }) {
      await openCustomer('Dana Whitfield');
      await press('More actions');
      await waitForText('Delete customer');
    },
  },
  {
    name: 'card-error',
    prepare: ({ faults }) => {
      faults.failingReadPattern = /nextDueDate FROM customer WHERE id/;
    },
    async run(page, { openCustomer, waitForText }) {
      await openCustomer('Dana Whitfield');
      await waitForText('Couldn’t load this');
    },
  },
  {
    name: 'card-delete',
    async run(page, { openCustomer, press, waitForText }) {
      await openCustomer('Dana Whitfield');
      await press('More actions');
      await press('Delete customer');
      await waitForText('service notes and');
    },
  },
  {
    name: 'form-errors',
    async run(page, { press, fill, waitForText }) {
      await press('Add customer');
      await fill('Phone', '+1 312 555 0104');
      await fill('Email', 'dana@');
      await press('Save customer');
      await waitForText('Enter a first name');
    },
  },
  {
    name: 'form-edit',
    async run(page, { openCustomer, press, waitForText }) {
      await openCustomer('Dana Whitfield');
      await press('Edit customer');
      await waitForText('Save customer');
    },
  },
  {
    name: 'form-discard',
    async run(page, { press, fill, waitForText }) {
      await press('Add customer');
      await fill('First name', 'Ada');
      await press('Close');
      await waitForText('Discard your changes?');
    },
  },
  {
    name: 'form-disk-full',
    async run(page, { press, fill, services, waitForText }) {
      await press('Add customer');
      await fill('First name', 'Ada');
      await services.evaluate(({ faults }) => {
        faults.isDiskFull = true;
      });
      await press('Save customer');
      await waitForText('out of storage');
    },
  },
  {
    name: 'form-saved',
    async run(page, { press, fill, waitForText }) {
      await press('Add customer');
      await fill('First name', 'Ada');
      await fill('Phone', '312 555 0000');
      await press('Save customer');
      await waitForText('Customer added');
    },
  },
];
