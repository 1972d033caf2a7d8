import { randomUUID } from 'node:crypto';

import type { Category, Settings, Tombstone, Urge } from '../../shared/records';
import type { Changes } from '../../shared/api/wire';

const WRITTEN_AT = '2027-01-01T09:00:00.000Z';

export function anUrge(overrides: Partial<Urge> = {}): Urge {
  return {
    id: randomUUID(),
    name: 'Sneakers',
    priceMinor: 8999,
    currency: 'USD',
    categoryId: null,
    note: null,
    parkedAt: WRITTEN_AT,
    coolHours: 72,
    endsAt: '2027-01-04T09:00:00.000Z',
    status: 'cooling',
    decidedAt: null,
    updatedAt: WRITTEN_AT,
    deleted: false,
    ...overrides,
  };
}

export function someUrges(count: number, overrides: Partial<Urge> = {}): Urge[] {
  return Array.from({ length: count }, () => anUrge(overrides));
}

export function aCategory(overrides: Partial<Category> = {}): Category {
  return {
    id: randomUUID(),
    name: 'Coffee',
    emoji: '☕',
    cleanSince: WRITTEN_AT,
    bestStreakDays: 0,
    createdAt: WRITTEN_AT,
    updatedAt: WRITTEN_AT,
    deleted: false,
    ...overrides,
  };
}

export function someSettings(overrides: Partial<Settings> = {}): Settings {
  return {
    currency: 'EUR',
    themeId: 'lime',
    defaultCoolHours: 72,
    notificationsOn: true,
    updatedAt: WRITTEN_AT,
    ...overrides,
  };
}

export function tombstoneOf({ id }: { id: string }, updatedAt = WRITTEN_AT): Tombstone {
  return { id, updatedAt, deleted: true };
}

export function changesOf(changes: Partial<Changes>): Changes {
  return { urges: [], categories: [], settings: null, ...changes };
}
