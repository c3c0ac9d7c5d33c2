import { Hono } from 'hono';
import { App } from './app';
import { LinkedPhone } from './linkedPhone';

// A platform with only the contract's required part. It imports no schema, type or rule of the app.
// Its ids and amounts are numbers, it compares tracking numbers exactly, and it says little.

type Row = Record<string, unknown>;

export const shipment = (id: number, fields: Row = {}): Row => ({
  id: `shipment-${id}`,
  trackingNumber: `pg-${id}/me`,
  companyId: 7,
  courierId: 1,
  recipientName: `Primalac ${id}`,
  recipientPhone: '067123456',
  address: 'Njegoševa 12',
  city: 'Podgorica',
  codAmount: [20, 35.5][id - 1] ?? 0,
  type: 'standard',
  status: 'assigned',
  attemptCount: 0,
  updatedAt: '2027-01-06T06:00:00',
  ...fields,
});

export const shipments = (count: number, fields?: Row) =>
  Array.from({ length: count }, (_, index) => shipment(index + 1, fields));

function specPlatform(stock: Row[], written: () => Response) {
  const db = {
    shipments: stock,
    days: [] as Row[],
    events: new Map<unknown, Row>(),
    expenses: new Map<unknown, Row>(),
    settlements: new Map<unknown, Row>(),
    batches: [] as Row[],
    photos: 0,
  };
  const openDay = () => db.days.find(({ state }) => state === 'open');
  const isOpen = (id: unknown) => String(openDay()?.id) === String(id);
  const numbered = (number: unknown) => db.shipments.find((one) => one.trackingNumber === number);
  const ownRoute = () => db.shipments.filter(({ courierId }) => courierId === 1);
  const empty = (status: number) => new Response(null, { status });

  const api = new Hono()
    .basePath('/api')
    .post('/auth/sign-in', async (c) => {
      const role = String((await c.req.json<Row>()).email).split('@')[0];
      const user = { id: role === 'courier' ? 1 : 2, companyId: 7, role, displayName: 'Vuk' };
      return c.json({ token: 'secret', user: { ...user, phone: '067000000' } });
    })
    .use(async (c, next) =>
      c.req.header('Authorization') === 'Bearer secret' ? next() : empty(401),
    )
    .get('/shipments', (c) => c.json(ownRoute()))
    .get('/shipments/:number', (c) => {
      const found = numbered(c.req.param('number'));
      return found ? c.json(found) : empty(404);
    })
    .get('/workdays/current', (c) => (openDay() ? c.json(openDay()) : empty(404)))
    .get('/payouts', (c) => {
      const workDayId = Number(c.req.query('workDayId'));
      if (!db.days.some(({ id }) => id === workDayId)) return empty(404);
      return c.json([{ id: 1, workDayId, amount: 10, description: 'Dnevnica' }]);
    })
    .get('/intake-batches', (c) => c.json(db.batches.filter(({ state }) => state === 'open')))
    .post('/workdays/open', () => {
      if (openDay()) return written();
      const times = { date: '2027-01-06', openedAt: '2027-01-06T07:00:00' };
      db.days.push({ id: 501 + db.days.length, courierId: 1, ...times, state: 'open' });
      for (const one of ownRoute()) if (one.status === 'assigned') one.status = 'out_for_delivery';
      return written();
    })
    .post('/media', (c) => c.json({ url: `https://files.example/${++db.photos}.jpg` }, 201))
    .post('/delivery-events', async (c) => {
      const event = await c.req.json<Row>();
      const parcel = db.shipments.find(({ id }) => id === event.shipmentId);
      if (db.events.has(event.id)) return written();
      if (!parcel || (event.outcome === 'failed' && !event.photoUrl)) return empty(422);
      if (parcel.courierId !== 1) return c.json({ code: 'reassigned', shipment: parcel }, 409);
      if (parcel.status !== 'out_for_delivery')
        return c.json({ code: 'finalised', shipment: parcel }, 409);
      db.events.set(event.id, event);
      parcel.status = event.outcome;
      if (event.codCollected) parcel.codCollected = Number(event.codCollected);
      return written();
    })
    .post('/expenses', async (c) => {
      const expense = await c.req.json<Row>();
      if (!isOpen(expense.workDayId)) return empty(422);
      db.expenses.set(expense.id, expense);
      return written();
    })
    .on(['PUT', 'DELETE'], '/expenses/:id', async (c) => {
      const id = c.req.param('id');
      if (!db.expenses.delete(id)) return empty(404);
      if (c.req.method === 'PUT') db.expenses.set(id, await c.req.json<Row>());
      return written();
    })
    .post('/settlements', async (c) => {
      const settlement = await c.req.json<Row>();
      if (db.settlements.has(settlement.id)) return written();
      if (!isOpen(settlement.workDayId)) return empty(422);
      db.settlements.set(settlement.id, settlement);
      Object.assign(openDay() ?? {}, { state: 'closed' });
      return written();
    })
    .post('/warehouse/receive', async (c) => {
      const parcel = numbered((await c.req.json<Row>()).trackingNumber);
      if (!parcel) return empty(404);
      parcel.status = 'in_warehouse';
      return written();
    })
    .post('/shipments', async (c) => {
      const given = await c.req.json<Row>();
      const issued = { trackingNumber: `pg-${db.shipments.length + 1}/me` };
      const fields = { ...issued, ...given, courierId: null, status: 'created' };
      if (!db.shipments.some(({ id }) => id === given.id)) db.shipments.push(shipment(0, fields));
      return written();
    })
    .post('/intake-batches/:id/close', async (c) => {
      const batch = db.batches.find(({ id }) => String(id) === c.req.param('id'));
      if (!batch) return empty(404);
      Object.assign(batch, await c.req.json<Row>(), { state: 'closed' });
      return written();
    })
    .notFound(() => empty(404));
  return { db, serve: (request: Request) => api.fetch(request) };
}

export const NO_CONTENT = () => new Response(null, { status: 204 });

/** The app, signed in to such a platform. `written` is its answer to every write. */
export async function onSpecPlatform(
  role: 'courier' | 'operator',
  stock: Row[],
  written = NO_CONTENT,
) {
  const { db, serve } = specPlatform(stock, written);
  const phone = new LinkedPhone(serve);
  const app = new App(phone);
  await app.relaunch();
  await app.signIn(role);

  /** From now on `answer` has the first word, and leaves a request to the platform with undefined. */
  const intercept = (answer: (url: URL, method: string) => Response | undefined | false) =>
    void (phone.server = (request) =>
      answer(new URL(request.url), request.method) || serve(request));
  return { app, phone, db, intercept, recover: () => intercept(() => undefined) };
}
