import { createStore } from "zustand";
import { useConnection } from "../../stores/connection";
import { randomId } from "../../utils/randomId";
import type { KindName, OutboxItem, OutboxRecord, Payloads } from "./items";
import { backOffMs, refusalIn } from "./setbacks";
import { Shelf } from "./shelf";

const STUCK_AFTER_FAILURES = 4;

export type Handling = Record<"deliver" | "relist" | "cleanUp", (record: OutboxRecord) => Promise<unknown>>;

/**
 * Sends one account's stored items, oldest first and one at a time. A record leaves storage only when the server
 * has it or its author discards it; the server drops repeats by clientId.
 */
export class Outbox {
  readonly items = createStore<OutboxItem[]>(() => []);
  private readonly shelf: Shelf;
  private stored: OutboxRecord[] = [];
  private readonly sent = new Map<string, OutboxRecord>();
  /** By clientId: tries that failed although the server seemed within reach. */
  private readonly failures = new Map<string, number>();
  private missesInARow = 0;
  private backOff: ReturnType<typeof setTimeout> | undefined;
  private running = false;
  private flushing = false;
  private flushWanted = false;

  constructor(
    userId: string,
    private readonly handling: Handling,
  ) {
    this.shelf = new Shelf(userId, (records) => {
      this.stored = records.filter(({ completed }) => !completed);
      this.publish();
    });
  }

  start(): void {
    this.running = true;
    this.flush();
  }

  stop(): void {
    this.running = false;
    clearTimeout(this.backOff);
  }

  /** Resolves once the item is stored. */
  async add<Name extends KindName>(kind: Name, groupId: string, payload: Payloads[Name]): Promise<void> {
    const writtenAt = new Date().toISOString();
    await this.shelf.append({ kind, groupId, payload, writtenAt, clientId: randomId(), refusal: null });
    this.flushUnlessBackingOff();
  }

  /** Takes in what another tab has changed. */
  async reload(): Promise<void> {
    await this.shelf.list();
    this.flushUnlessBackingOff();
  }

  async retry({ clientId }: OutboxRecord): Promise<void> {
    this.failures.delete(clientId);
    this.missesInARow = 0;
    await this.shelf.updateRecord(clientId, { refusal: null });
    this.flush();
  }

  async discard(record: OutboxRecord): Promise<void> {
    await this.completeRecord(record);
    this.flush();
  }

  /** Tries now, cutting any back-off short. */
  flush(): void {
    clearTimeout(this.backOff);
    this.backOff = undefined;
    this.flushWanted = true;
    if (!this.flushing) void this.drain();
  }

  private flushUnlessBackingOff(): void {
    if (this.backOff === undefined) this.flush();
  }

  private async drain(): Promise<void> {
    this.flushing = true;
    while (this.running && this.flushWanted) {
      this.flushWanted = false;
      try {
        // Read afresh each time: this tab or another may have added or removed an item.
        const next = (await this.shelf.list()).find(({ refusal, completed }) => completed || refusal === null);
        if (next && this.running) {
          await (next.completed ? this.completeRecord(next) : this.attempt(next));
          this.flushWanted = true;
        }
        this.missesInARow = 0;
      } catch (fault) {
        const wait = backOffMs(++this.missesInARow, fault);
        if (this.running && !this.flushWanted) this.backOff = setTimeout(() => this.flush(), wait);
      }
    }
    this.flushing = false;
  }

  /** Throws if the item should be tried again. */
  private async attempt(record: OutboxRecord): Promise<void> {
    const { clientId } = record;
    const { online } = useConnection.getState();
    try {
      await this.handling.deliver(record);
    } catch (fault) {
      const refusal = refusalIn(fault);
      if (refusal !== null) return this.running ? this.shelf.updateRecord(clientId, { refusal }) : undefined;
      if (online) this.failures.set(clientId, (this.failures.get(clientId) ?? 0) + 1);
      this.publish();
      throw fault;
    }
    this.sent.set(clientId, record);
    void this.handling.relist(record).finally(() => {
      this.sent.delete(clientId);
      this.publish();
    });
    await this.completeRecord(record);
  }

  private async completeRecord(record: OutboxRecord): Promise<void> {
    await this.shelf.updateRecord(record.clientId, { completed: true });
    try {
      await this.handling.cleanUp(record);
    } finally {
      // A failing clean-up must not block the queue.
      await this.shelf.remove(record.clientId);
    }
  }

  private statusOf({ clientId, refusal }: OutboxRecord): OutboxItem["status"] {
    if (this.sent.has(clientId)) return "sent";
    if (refusal !== null) return "refused";
    return (this.failures.get(clientId) ?? 0) >= STUCK_AFTER_FAILURES ? "stuck" : "sending";
  }

  private publish(): void {
    const records = [...this.sent.values(), ...this.stored.filter(({ clientId }) => !this.sent.has(clientId))];
    this.items.setState(
      records.map((record) => ({ ...record, status: this.statusOf(record) })),
      true,
    );
  }
}
