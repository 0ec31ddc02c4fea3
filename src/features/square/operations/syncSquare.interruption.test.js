import { createConnectedServices, syncEverything } from '../../../../tests/support/squareServices';
import { replaceSquareBackupRecords } from '../../../database/repositories/squareBackupRepository';
import { connectSquare, disconnectSquare, getConnection } from './connection';

function restoreBackup({ database }) {
  return replaceSquareBackupRecords(database, { squareSkips: [], squareAliases: [] });
}

async function connectOtherMerchant(services) {
  await disconnectSquare(services);
  services.square.account.merchantId = 'MERCHANT_OTHER';
  await connectSquare(services);
}

/** Syncs, and awaits `interrupt` before the first response from `url` reaches the client. */
async function syncWithInterruption(services, url, interrupt) {
  const { sendRequest } = services.square;
  services.square.sendRequest = async request => {
    const response = await sendRequest(request);
    if (request.url === url) {
      services.square.sendRequest = sendRequest;
      await interrupt(services);
    }
    return response;
  };
  await syncEverything(services);
}

const INTERRUPTIONS = [
  ['a disconnect', disconnectSquare, 'disconnected'],
  ['a restore', restoreBackup, 'connected'],
  ['a change of merchant', connectOtherMerchant, 'connected'],
];

describe.each(INTERRUPTIONS)('after %s', (_, interrupt, status) => {
  test.each(['/v2/customers', '/v2/payments', '/v2/customers/SQ_DANA_BEFORE_MERGE'])(
    'a late response from %s is discarded',
    async url => {
      const services = await createConnectedServices();

      await syncWithInterruption(services, url, interrupt);

      const rows = await services.database.getAll(
        `SELECT id FROM squareCustomer UNION SELECT id FROM squarePayment
         UNION SELECT squareCustomerId FROM squareAlias`,
      );
      expect(rows).toEqual([]);
      expect(await getConnection(services)).toMatchObject({ status, lastSyncAt: null });
    },
  );
});

test.each(['expired', 'revoked'])(
  'a late refresh in mode %s keeps the tokens of another merchant',
  async mode => {
    const services = await createConnectedServices();
    services.square.mode = mode;

    await syncWithInterruption(services, '/oauth2/token', connectOtherMerchant);

    const [tokensJson] = services.secureStore.values.values();
    expect(JSON.parse(tokensJson).merchantId).toBe('MERCHANT_OTHER');
    expect((await getConnection(services)).status).toBe('connected');
  },
);
