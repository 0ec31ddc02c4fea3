async function openBusinessDetails({ openTab, press }) {
  await openTab('Settings');
  await press('Business details');
}

/** Opens a note with photos, runs `configureServices` in the page, and presses Share report. */
async function shareReport({ openCustomer, press, services }, configureServices) {
  await openCustomer('Dana');
  await press(/, \d+ photos/);
  await services.evaluate(configureServices);
  await press('Share report');
}

export const scenes = [
  {
    name: 'business-details',
    scenario: 'empty',
    run: (page, helpers) => openBusinessDetails(helpers),
  },
  {
    name: 'business-details-empty',
    scenario: 'empty',
    async run(page, helpers) {
      await openBusinessDetails(helpers);
      await helpers.fill('Business phone', '');
      await helpers.fill('Business name', '');
    },
  },
  {
    name: 'report-in-progress',
    run: (page, helpers) =>
      shareReport(helpers, ({ pdfPrinter }) => {
        pdfPrinter.printToFile = () => new Promise(() => {});
      }),
  },
  {
    name: 'report-failed',
    async run(page, helpers) {
      await shareReport(helpers, ({ faults }) => {
        faults.isDiskFull = true;
      });
      await helpers.waitForText('out of storage');
    },
  },
  {
    name: 'report-omitted-photos',
    async run(page, helpers) {
      await shareReport(helpers, ({ imageCompressor }) => {
        imageCompressor.compressImage = () => Promise.reject(new Error('Cannot decode the image'));
      });
      await helpers.waitForText('The report leaves out');
    },
  },
];
