import type { Platform, Snapshot } from './state';

/** Records and photos are never changed in place, so a copy shares them and copies their books. */
export function snapshot(data: Snapshot): Snapshot {
  const days = new Map(
    data.days.map((day) => [
      day,
      {
        ...day,
        events: [...day.events],
        expenses: new Map(day.expenses),
        payouts: [...day.payouts],
      },
    ]),
  );
  return {
    accounts: data.accounts.map((one) => ({ ...one, upcomingPayouts: [...one.upcomingPayouts] })),
    shipments: new Map(data.shipments),
    shipmentIds: new Map(data.shipmentIds),
    lastSerials: new Map(data.lastSerials),
    handled: new Set(data.handled),
    failedBeforeReceipt: new Set(data.failedBeforeReceipt),
    wentOutAt: new Map(data.wentOutAt),
    finalisedByOffice: new Set(data.finalisedByOffice),
    batches: new Map(
      [...data.batches].map(([key, book]) => [key, { ...book, notes: new Set(book.notes) }]),
    ),
    formerAmounts: new Map(data.formerAmounts),
    days: [...days.values()],
    daysByName: new Map([...data.daysByName].map(([name, day]) => [name, days.get(day) ?? day])),
    events: new Map(data.events),
    refusedEvents: new Map(data.refusedEvents),
    reopened: new Map(data.reopened),
    photos: new Map(data.photos),
    answers: new Map(data.answers),
  };
}

/** Everything goes back but the sessions. The snapshot can be restored again. */
export function restore(platform: Platform, backup: Snapshot): void {
  Object.assign(platform, snapshot(backup));
  for (const [token, { user }] of platform.tokens) {
    const account = platform.accounts.find((one) => one.user.id === user.id);
    if (account) platform.tokens.set(token, account);
    else platform.tokens.delete(token);
  }
}

/** The platform as its reads see it. */
export const asRead = (platform: Platform): Platform => ({ ...platform, ...platform.replica });
