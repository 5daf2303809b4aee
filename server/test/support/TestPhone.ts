import type { RecordKind } from '@handrail/contract';
import type { Database } from '../../../app/src/ports/database';
import type { CallEndpoint } from '../../../app/src/session/ActiveSession';
import { createStoringCaller } from '../../../app/src/workspace/createStoringCaller';
import { openStore } from '../../../app/src/workspace/openStore';
import type { RecordStore } from '../../../app/src/workspace/store/RecordStore';
import { cleanStore } from '../../../app/src/workspace/sync/cleanStore';
import { syncNextPage } from '../../../app/src/workspace/sync/syncNextPage';
import { createSimulatedPhone } from '../../../dev/phone/simulatedPhone';
import type { TestAccount } from './testAccount';

const clock = { getWallTime: Date.now, getMonotonicTime: Date.now };

/** The app's real store and sync code, without its screens, signed in as `account`. */
export class TestPhone {
  store!: RecordStore;
  pageSize: number | undefined;
  /** The store write with this number, counting from 1, fails before it is applied. */
  writesUntilFailure = Infinity;

  private constructor(
    private readonly account: TestAccount,
    private readonly database: Database,
  ) {}

  static async start(account: TestAccount) {
    const phone = new TestPhone(account, await createSimulatedPhone().ports.databases.openInMemory());
    await phone.relaunch();
    return phone;
  }

  /** Keeps only what is in the database. */
  async relaunch() {
    const executeBatch: Database['executeBatch'] = async (statements) => {
      this.writesUntilFailure -= 1;
      if (this.writesUntilFailure === 0) throw new Error('Injected write failure');
      await this.database.executeBatch(statements);
    };
    this.writesUntilFailure = Infinity;
    this.store = (await openStore({ ...this.database, executeBatch })).store;
  }

  /** `onAnswer` runs after the server has answered, and the app receives the answer when it resolves. */
  createCaller(onAnswer?: () => Promise<void>): CallEndpoint {
    return createStoringCaller(async (name, input) => {
      const limit = name === 'getChanges' && this.pageSize ? { limit: this.pageSize } : {};
      const response = await this.account[name]({ ...input, ...limit } as never);
      await onAnswer?.();
      return response as never;
    }, this.store);
  }

  syncNextPage() {
    return syncNextPage(this.getDependencies());
  }

  cleanStore() {
    return cleanStore(this.getDependencies());
  }

  async synchronize() {
    while ((await this.syncNextPage()).hasMore);
  }

  /** By ascending id, removed devices included. */
  async listStoredRecords<Kind extends RecordKind>(kind: Kind) {
    const rows = await this.database.selectRows<{ id: string }>({
      sql: 'select id from records where kind = ? order by cast(id as integer)',
      parameters: [kind],
    });
    return this.store.getRecords(
      kind,
      rows.map(({ id }) => id),
    );
  }

  private getDependencies() {
    return { store: this.store, callEndpoint: this.createCaller(), clock, onReset: () => undefined };
  }
}
