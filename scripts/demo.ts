import { buildPreview } from '../preview/build';
import { serve, serveInFrontOf } from '../server/serve';

// Exiting, rather than being killed, lets the built preview be cleaned up.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

function build() {
  console.log('Building the preview…');
  return buildPreview();
}

const { API_URL } = process.env;
void (API_URL ? serveInFrontOf(API_URL, build) : serve(build));
