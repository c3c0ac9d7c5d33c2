import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { device } from '../src/utils/device';

const icons = new FontFace('MaterialDesignIcons', `url(${iconFont})`);
document.fonts.add(icons);
void icons.load();

createRoot(document.getElementById('root') as HTMLElement).render(createElement(App, { device }));

void navigator.serviceWorker.register('/offline.js');
