import { sub } from 'date-fns/sub';
import { desc, eq, type SQL, sql } from 'drizzle-orm';
import { integer, pgSchema, text } from 'drizzle-orm/pg-core';
import type { Database } from '../../src/db/database.js';
import type { StoreSnapshot } from '../../src/domain/billing/subscription.js';
import { CATALOG } from './catalog.js';
import { createPurchase } from './lifecycle.js';

/** In a schema of its own, outside the migrations, so that purchases survive a dev server restart. */
const purchases = pgSchema('fake_store').table('purchases', {
  position: integer().generatedAlwaysAsIdentity(),
  purchaseToken: text().primaryKey(),
  storeAccountId: text().notNull(),
  snapshotJson: text().notNull(),
});

const CREATE_TABLE = sql`
  create schema if not exists fake_store;
  create table if not exists fake_store.purchases (
    position integer generated always as identity,
    purchase_token text primary key,
    store_account_id text not null,
    snapshot_json text not null
  )`;

/** A field that the stored JSON lacks takes the value of a standard purchase. */
export function parseSnapshot(json: string): StoreSnapshot {
  const stored: StoreSnapshot = JSON.parse(json, (key, value) =>
    key.endsWith('At') && value ? new Date(value) : value,
  );
  const startsAt = sub(stored.expiresAt, CATALOG[stored.productId].standard.duration);
  return { ...createPurchase(stored.accountId, stored.productId, startsAt), ...stored };
}

export function createPurchaseTable(db: Database) {
  let tableCreation: Promise<unknown> | undefined;
  const createTableOnce = () => (tableCreation ??= db.execute(CREATE_TABLE).execute());

  async function findPurchase(condition: SQL): Promise<StoreSnapshot | null> {
    await createTableOnce();
    const [row] = await db
      .select()
      .from(purchases)
      .where(condition)
      .orderBy(desc(purchases.position))
      .limit(1);
    return row ? parseSnapshot(row.snapshotJson) : null;
  }

  return {
    findByToken: (purchaseToken: string) => findPurchase(eq(purchases.purchaseToken, purchaseToken)),
    findLatest: (storeAccountId: string) => findPurchase(eq(purchases.storeAccountId, storeAccountId)),
    async listPurchases(storeAccountId: string): Promise<StoreSnapshot[]> {
      await createTableOnce();
      const rows = await db.select().from(purchases).where(eq(purchases.storeAccountId, storeAccountId));
      return rows.map(({ snapshotJson }) => parseSnapshot(snapshotJson));
    },
    async insertPurchase(storeAccountId: string, purchase: StoreSnapshot): Promise<StoreSnapshot> {
      await createTableOnce();
      const { purchaseToken } = purchase;
      await db
        .insert(purchases)
        .values({ purchaseToken, storeAccountId, snapshotJson: JSON.stringify(purchase) });
      return purchase;
    },
    async updatePurchase(purchase: StoreSnapshot): Promise<StoreSnapshot> {
      await db
        .update(purchases)
        .set({ snapshotJson: JSON.stringify(purchase) })
        .where(eq(purchases.purchaseToken, purchase.purchaseToken));
      return purchase;
    },
    /** One statement, so that it cannot undo a concurrent update. */
    async markAcknowledged(purchaseToken: string): Promise<void> {
      await createTableOnce();
      await db
        .update(purchases)
        .set({ snapshotJson: sql`(${purchases.snapshotJson}::jsonb || '{"isAcknowledged": true}')::text` })
        .where(eq(purchases.purchaseToken, purchaseToken));
    },
  };
}
