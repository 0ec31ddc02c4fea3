import { createFakeSquareServices } from '../square/createFakeSquareServices';
import { createCalendarStandIn } from './calendar';
import { createContactsStandIn } from './contacts';

/** Runs in real time until setNow fixes it. */
function createClockStandIn() {
  let fixedTime = null;
  return {
    getNow: () => new Date(fixedTime ?? Date.now()),
    setNow(date) {
      fixedTime = date;
    },
  };
}

function createLinksStandIn() {
  const links = {
    hasHandlerApp: true,
    openedUrls: [],
    settingsOpenCount: 0,
    async openUrl(url) {
      if (!links.hasHandlerApp) {
        throw new Error(`No app handles url ${url}`);
      }
      links.openedUrls.push(url);
    },
    async openSettings() {
      links.settingsOpenCount += 1;
    },
  };
  return links;
}

function createShareSheetStandIn() {
  const sharedFiles = [];
  return {
    sharedFiles,
    shareFile: async (uri, { mimeType }) => void sharedFiles.push({ uri, mimeType }),
  };
}

function createSecureStoreStandIn() {
  const values = new Map();
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async key => void values.delete(key),
  };
}

/** Writes the HTML itself in place of a PDF. */
function createPdfPrinterStandIn(files) {
  const printJobs = [];
  return {
    printJobs,
    async printToFile(html, options) {
      printJobs.push({ html, ...options });
      const uri = files.joinPath(files.cacheDirectoryUri, `print-${printJobs.length}.pdf`);
      files.writeFile(uri, html);
      return uri;
    },
  };
}

function createKeepAwakeStandIn() {
  const keepAwake = {
    isActive: false,
    async activate() {
      keepAwake.isActive = true;
    },
    async deactivate() {
      keepAwake.isActive = false;
    },
  };
  return keepAwake;
}

/** Returns the stand-ins that Node and the browser preview share. */
export function createCommonStandIns(files) {
  return {
    ...createFakeSquareServices(),
    calendar: createCalendarStandIn(),
    clock: createClockStandIn(),
    contacts: createContactsStandIn(),
    haptics: { playLightImpact() {} },
    keepAwake: createKeepAwakeStandIn(),
    links: createLinksStandIn(),
    pdfPrinter: createPdfPrinterStandIn(files),
    secureStore: createSecureStoreStandIn(),
    shareSheet: createShareSheetStandIn(),
    systemBars: { applyTheme() {}, hideSplashScreen() {} },
    locale: 'en-US',
    regionCode: 'US',
  };
}
