import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { createRoot } from 'react-dom/client';
import { PANEL_PATH, RUN_META } from '../server/demo/protocol';
import { device } from '../src/utils/device';
import { IS_PHONE_ALONE, WIDE } from './demo/layout';
import { startDemoPhone } from './demo/phone';
import { startApp } from './startApp';

const icons = new FontFace('MaterialDesignIcons', `url(${iconFont})`);
document.fonts.add(icons);
void icons.load();

const root = createRoot(document.getElementById('root') as HTMLElement);
const run = document.querySelector<HTMLMetaElement>(`meta[name=${RUN_META}]`)?.content;

function openDemo(run: string) {
  const isPanelPage = location.pathname === PANEL_PATH;
  const goesByWidth = !isPanelPage && window === top && !IS_PHONE_ALONE;
  if (goesByWidth) WIDE.onchange = () => location.reload();
  // A page that the Back button revives has missed what happened meanwhile.
  addEventListener('pageshow', ({ persisted }) => persisted && location.reload());
  return isPanelPage || (goesByWidth && WIDE.matches)
    ? import('./panel/showPanel').then(({ showPanel }) => showPanel(root, run))
    : startDemoPhone(root, run);
}

if (run === undefined) startApp(root, device);
else void openDemo(run);

// Absent on a plain HTTP address other than this computer's own.
void navigator.serviceWorker?.register('/offline.js');
