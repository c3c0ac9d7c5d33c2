import { Hono } from 'hono';
import { every } from 'hono/combine';
import { compress } from 'hono/compress';
import { etag } from 'hono/etag';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { errorBody } from '../src/utils/api/schemas';
import { apiRoutes, dialectOf } from './http/api';
import { faults, type ArmedFault } from './http/faults';
import { full } from './http/full';
import { limit } from './http/limit';
import { officeRoutes } from './http/office';
import { ownSiteOnly } from './http/ownSite';
import { labelsPage } from './labels/page';
import { MAX_PHOTO_BYTES } from './platform/photos';
import { notFound, Refusal } from './platform/refusal';
import type { Platform } from './platform/state';

const MAX_BODY_BYTES = 1024 * 1024;
const MULTIPART_OVERHEAD = 16 * 1024;

/** The stand-in as a function from request to response. `host` is the address that it listens on. */
export function createApp(platform: Platform, host?: string) {
  const armed: ArmedFault[] = [];
  const limitPhoto = limit(MAX_PHOTO_BYTES + MULTIPART_OVERHEAD, '10 MB');
  const limitBody = limit(MAX_BODY_BYTES, '1 MB');
  const saveData = every(compress({ encoding: 'gzip', threshold: 256 }), etag());

  return new Hono()
    .use('/api/*', (c, next) => {
      // Without this a phone's HTTP cache would keep recipients' data, and could serve it stale.
      c.header('Cache-Control', 'no-store');
      return (c.req.path === '/api/media' ? limitPhoto : limitBody)(c, next);
    })
    .use('/api/office/*', ownSiteOnly(host))
    .route('/api/office', officeRoutes(platform, armed))
    .use('/api/*', faults(platform, armed))
    .use('/api/*', (c, next) => (dialectOf(platform).savesData ? saveData(c, next) : next()))
    .route('/api', apiRoutes(platform))
    .all('/api/*', () => {
      throw notFound('route');
    })
    .get('/labels', (c) => c.html(labelsPage(platform, c.req.query('page'))))
    .onError((error, c) => {
      if (!(error instanceof Refusal)) console.error(error);
      const { status, code, message, shipment } =
        error instanceof Refusal ? error : new Refusal(500, 'unavailable', 'The stand-in failed.');
      const dialect = c.req.path.startsWith('/api/office/') ? full : dialectOf(platform);
      const text = dialect.write(errorBody, { code, message, shipment });
      return c.body(text, status as ContentfulStatusCode, { 'Content-Type': 'application/json' });
    });
}
