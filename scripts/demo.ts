import { buildPreview } from '../preview/build';
import { serve } from '../server/serve';

// Exiting, rather than being killed, lets the built preview be cleaned up.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

console.log('Building the preview…');
void buildPreview().then(serve);
