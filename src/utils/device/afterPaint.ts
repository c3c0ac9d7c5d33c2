/** Runs a task once what has been rendered so far is on the screen. */
export function afterPaint(task: () => void) {
  requestAnimationFrame(() => setTimeout(task));
}
