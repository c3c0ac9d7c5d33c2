// What the app imports as `react-native`: react-native-web, plus the parts that it leaves out.
import { createElement, type ComponentType } from 'react';
import * as web from 'react-native-web';
import { ListCell } from './ListCell';

export * from 'react-native-web';

const withCells = (List: ComponentType<Record<string, unknown>>) => (props: object) =>
  createElement(List, { CellRendererComponent: ListCell, ...props });

export const FlatList = withCells(web.FlatList);
export const SectionList = withCells(web.SectionList);

// A phone's list draws its next rows on a timer. This one waits for idle time, which Chromium can
// withhold for seconds.
window.requestIdleCallback = (task) => window.setTimeout(task);

const backHandlers: (() => boolean)[] = [];

// Escape plays Android's back button: the handler added last is asked first.
document.addEventListener(
  'keydown',
  ({ key }) => key === 'Escape' && [...backHandlers].reverse().some((handle) => handle()),
  true,
);

export const BackHandler = {
  exitApp() {},
  addEventListener(_: string, handler: () => boolean) {
    backHandlers.push(handler);
    return { remove: () => void backHandlers.splice(backHandlers.indexOf(handler), 1) };
  },
};

export const Linking: object = Object.assign(web.Linking, {
  openSettings: () => Promise.reject(new Error("A page cannot open the browser's settings")),
});

// Most desktop browsers have no share sheet, so the text is saved as a file.
export const Share = {
  async share({ message }: { message: string }) {
    const link = document.createElement('a');
    link.href = `data:text/plain;charset=utf-8,${encodeURIComponent(message)}`;
    link.download = 'uruceno.txt';
    link.click();
  },
};
