import fs from 'node:fs';
import { listHistoryPage } from '../../src/database/repositories/noteRepository';
import { exportBackup } from '../../src/features/backup/operations/exportBackup';
import { syncCalendar } from '../../src/features/calendar/operations/syncCalendar';
import { importCustomers } from '../../src/features/customerImport/operations/importCustomers';
import { undoImport } from '../../src/features/customerImport/operations/undoImport';
import { parseCustomerCsv } from '../../src/features/customerImport/utils/parseCustomerCsv';
import { deleteCustomer } from '../../src/features/customers/operations/deleteCustomer';
import { saveCustomer } from '../../src/features/customers/operations/saveCustomer';
import { restoreArchive } from '../support/backups';
import { encodeLines } from '../support/importFixtures';
import { listCustomerWork, removeCustomer, upsertById } from './model';
import { NOTE_COMMANDS } from './noteCommands';
import { runLaunchCleanups } from './phone';

const CSV_BYTES = encodeLines('First name,Last service', 'Imported,2026-12-01');
const CALENDAR_METHODS = ['listEvents', 'getEvent', 'createEvent', 'updateEvent', 'deleteEvent'];

/**
 * Each `run(context)` calls the app's operations and resolves with the expected model. A command is
 * skipped while the array named by `requiredRecords`, in the model or in `history`, is empty.
 * `context` holds `phone`, `services`, `model`, `history`, the timestamp `now` and `pick(items)`.
 */
export const COMMANDS = {
  ...NOTE_COMMANDS,
  saveCustomer: {
    weight: 2,
    async run({ services, model, pick, now }) {
      const newId = services.generateId();
      const { id } = pick([{ id: newId }, ...model.customers]);
      const customer = { id, firstName: `Name ${newId}` };
      await saveCustomer(services, customer);
      return { ...model, customers: upsertById(model.customers, { ...customer, updatedAt: now }) };
    },
  },
  deleteCustomer: {
    requiredRecords: 'customers',
    async run({ services, model, pick }) {
      const { id } = pick(model.customers);
      await deleteCustomer(services, id);
      return removeCustomer(model, id);
    },
  },
  importCustomers: {
    weight: 2,
    async run({ phone, services, model, history, now }) {
      const { customers } = await parseCustomerCsv(CSV_BYTES);
      const receipt = await importCustomers(services, { customers, dateOrder: 'monthFirst' });
      history.receipts.push(receipt);
      const [{ id: customerId }] = receipt.customers;
      const [{ id }] = await listHistoryPage(phone.observer.database, customerId, 0);
      const note = { id, customerId, body: '', nextDueDate: '2027-05-30', updatedAt: now };
      return {
        ...model,
        customers: [...model.customers, { id: customerId, firstName: 'Imported', updatedAt: now }],
        notes: [...model.notes, note],
      };
    },
  },
  undoImport: {
    weight: 2,
    requiredRecords: 'receipts',
    async run({ services, model, history, pick }) {
      const receipt = pick(history.receipts.slice(-2));
      await undoImport(services, receipt);
      const [{ id }] = receipt.customers;
      const customers = model.customers.filter(customer => customer.id === id);
      const isUnchanged = [...customers, ...listCustomerWork(model, id)].every(
        ({ updatedAt }) => updatedAt === receipt.importedAt,
      );
      return isUnchanged ? removeCustomer(model, id) : model;
    },
  },
  syncCalendar: {
    weight: 3,
    async run({ services, model, pick }) {
      services.calendar.failingMethods = pick([[], [pick(CALENDAR_METHODS)]]);
      services.calendar.isWriteKeptOnFailure = pick([true, false]);
      await syncCalendar(services);
      return model;
    },
  },
  exportBackup: {
    async run({ services, model, history }) {
      const { uri, missingPhotoCount } = await exportBackup(services);
      // Like any rejection, this fails the test unless a fault was injected.
      if (missingPhotoCount > 0) {
        throw new Error(`The export reported missingPhotoCount ${missingPhotoCount}`);
      }
      history.backups.push({ archive: fs.readFileSync(uri), model: { ...model, drafts: [] } });
      return model;
    },
  },
  restoreBackup: {
    weight: 2,
    requiredRecords: 'backups',
    async run({ services, history, pick }) {
      const { archive, model } = pick(history.backups.slice(-2));
      await restoreArchive(services, archive);
      return model;
    },
  },
  restart: {
    async run({ phone, model }) {
      await phone.restart();
      await runLaunchCleanups(phone.services);
      return model;
    },
  },
};
