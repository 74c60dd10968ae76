import { accountKey, keysUnder, readStored, writeStored } from "../../stores/storage";
import type { OutboxRecord } from "./items";

export function shelfPrefix(userId: string): string {
  return accountKey(userId, "outbox/");
}

/** An account's stored items: one record each, so that two browser tabs cannot overwrite each other's. */
export class Shelf {
  private readonly prefix: string;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(
    userId: string,
    private readonly onRead: (records: OutboxRecord[]) => void,
  ) {
    this.prefix = shelfPrefix(userId);
  }

  /** Oldest first. */
  list(): Promise<OutboxRecord[]> {
    return this.inTurn(() => Promise.resolve());
  }

  async append(record: Omit<OutboxRecord, "position">): Promise<void> {
    await this.inTurn(async () => {
      const position = ((await this.read()).at(-1)?.position ?? 0) + 1;
      await writeStored(this.prefix + record.clientId, { ...record, position });
    });
  }

  /** Does not bring back a record that was delivered, discarded or wiped meanwhile. */
  async updateRecord(clientId: string, changes: Partial<Pick<OutboxRecord, "refusal" | "completed">>): Promise<void> {
    await this.inTurn(async () => {
      const record = await readStored<OutboxRecord>(this.prefix + clientId);
      if (record) await writeStored(this.prefix + clientId, { ...record, ...changes });
    });
  }

  async remove(clientId: string): Promise<void> {
    await this.inTurn(() => writeStored(this.prefix + clientId, null));
  }

  private async read(): Promise<OutboxRecord[]> {
    const records = await Promise.all((await keysUnder(this.prefix)).map((key) => readStored<OutboxRecord>(key)));
    return records
      .filter((record) => record !== null)
      .sort((a, b) => a.position - b.position || (a.clientId < b.clientId ? -1 : 1));
  }

  /** Runs changes one at a time, and reports what is stored after each. */
  private inTurn(change: () => Promise<void>): Promise<OutboxRecord[]> {
    const turn = this.lastTurn.then(async () => {
      await change();
      const records = await this.read();
      this.onRead(records);
      return records;
    });
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }
}
