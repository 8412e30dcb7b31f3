import { toQR } from 'toqr';

const MARGIN = 2;
/** By how light the upper and the lower module are. */
const BLOCKS = [' ', '▄', '▀', '█'];
// White on black whatever the terminal's own colours, since a reversed code does not always scan.
const inColour = (line: string) => `\x1b[97;40m${line}\x1b[0m`;

/** A QR code for a terminal, with two rows of modules to a line. */
export function drawQrCode(text: string): string {
  const modules = toQR(text);
  const size = Math.sqrt(modules.length);
  const lightAt = (x: number, y: number) => Number(x < 0 || x >= size || !modules[y * size + x]);
  const lines: string[] = [];
  for (let y = -MARGIN; y < size + MARGIN; y += 2) {
    let line = '';
    for (let x = -MARGIN; x < size + MARGIN; x++) line += BLOCKS[2 * lightAt(x, y) + lightAt(x, y + 1)];
    lines.push(inColour(line));
  }
  return lines.join('\n');
}
