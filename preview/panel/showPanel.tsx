import type { Root } from 'react-dom/client';
import { controls, enterRun } from '../demo/controls';
import { applyTheme } from '../demo/theme';
import { Panel } from './Panel';
import './page.css';
import './parts.css';
import './cards.css';

export function showPanel(root: Root, run: string) {
  enterRun(run);
  if (!controls.view.get()) controls.view.set({ kind: 'table' });
  document.title = 'Uručeno demo';
  document.documentElement.className = 'panel';
  applyTheme(document.documentElement);
  root.render(<Panel />);
}
