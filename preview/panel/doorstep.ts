import { color } from '../../src/components/theme';
import { FONT } from '../demo/theme';

/** A closed door in a stone wall, for the photo of a failed delivery. It fills 1200 by 1600. */
export function paintDoorstep(context: CanvasRenderingContext2D) {
  function box(fill: string, x: number, y: number, w: number, h: number, radii: number[] = [0]) {
    context.fillStyle = fill;
    context.beginPath();
    context.roundRect(x, y, w, h, radii);
    context.fill();
  }
  const disc = (fill: string, x: number, y: number, r: number) =>
    box(fill, x - r, y - r, 2 * r, 2 * r, [r]);

  function wall() {
    const stones = ['#e6dac3', '#dfd1b7', '#ebe0cb'];
    box('#cdbea2', 0, 0, 1200, 1600);
    for (let row = 0; row < 13; row++) {
      for (let column = 0; column < 7; column++) {
        const stone = stones[(row * row + column * 2) % stones.length] as string;
        box(stone, column * 210 - (row % 2) * 105, row * 105, 203, 98, [8]);
      }
    }
  }
  function door() {
    box('#f6f0e2', 290, 190, 620, 1140, [310, 310, 0, 0]);
    box('#1d4a3d', 345, 245, 510, 1085, [255, 255, 0, 0]);
    box('#a9c7d4', 385, 285, 430, 205, [215, 215, 0, 0]);
    box('#1d4a3d', 592, 280, 16, 215);
    for (const x of [390, 620]) {
      box('#2a6553', x, 545, 190, 330, [10]);
      box('#2a6553', x, 1000, 190, 280, [10]);
    }
    box('#d9ac4b', 510, 915, 180, 44, [8]);
    disc('#d9ac4b', 806, 938, 24);
  }
  function houseNumber() {
    box(color.brand, 960, 520, 160, 120, [14]);
    Object.assign(context, { fillStyle: color.onBrand, font: `bold 84px ${FONT}` });
    context.textAlign = 'center';
    context.fillText('5', 1040, 610);
    box('#f6f0e2', 1005, 720, 70, 104, [12]);
    disc('#8b7a5c', 1040, 772, 18);
  }
  function step() {
    box('#9c9488', 0, 1365, 1200, 235);
    box('#c9c0b0', 240, 1330, 720, 70, [6]);
    box('#b5ac9c', 190, 1400, 820, 70, [6]);
    box('#7a5434', 400, 1495, 400, 70, [12]);
  }
  function plant() {
    disc('#4e7d45', 95, 1130, 78);
    disc('#3f6b3a', 175, 1110, 70);
    disc('#5f9152', 130, 1020, 76);
    box('#b5603a', 60, 1200, 150, 200, [4, 4, 36, 36]);
    box('#c8734a', 45, 1185, 180, 42, [8]);
  }

  for (const paint of [wall, door, houseNumber, step, plant]) paint();
}
