const WIDTH = 300;
const HEIGHT = 400;
const SCALE = 1.6;
const UNIFORM = '#1F3A5F';
const HAIR = '#2B1B12';

/**
 * A drawn guard: plainly not a photo, but with enough of a face for the server to
 * find one. No two backgrounds are alike, because it refuses a used selfie.
 */
export function drawSamplePortrait(canvas: HTMLCanvasElement, caption: string) {
  canvas.width = WIDTH * SCALE;
  canvas.height = HEIGHT * SCALE;
  const pen = canvas.getContext('2d')!;
  pen.scale(SCALE, SCALE);
  const fill = (color: string, path: string) => {
    pen.fillStyle = color;
    pen.fill(new Path2D(path));
  };
  const oval = (x: number, y: number, rx: number, ry: number) =>
    `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0`;

  fill(`hsl(${Math.random() * 360} 30% 72%)`, `M0 0H${WIDTH}V${HEIGHT}H0Z`);
  for (let light = 0; light < 12; light++) {
    const size = 8 + Math.random() * 22;
    const [x, y] = [Math.random() * WIDTH, Math.random() * HEIGHT];
    fill('rgba(255,255,255,0.22)', oval(x, y, size, size));
  }
  fill(UNIFORM, oval(150, 380, 135, 115));
  fill('#A9714A', 'M126 230H174V272L150 292L126 272Z');
  fill(HAIR, oval(150, 150, 68, 66));
  fill('#B97F55', oval(88, 184, 9, 16) + oval(212, 184, 9, 16));
  fill('#CE9468', oval(150, 182, 60, 74));
  fill(HAIR, 'M108 160Q124 146 140 158Q124 154 108 160Z');
  fill(HAIR, 'M192 160Q176 146 160 158Q176 154 192 160Z');
  fill('#F4EDE6', oval(125, 173, 12, 6) + oval(175, 173, 12, 6));
  fill(HAIR, oval(125, 173, 6, 6) + oval(175, 173, 6, 6));
  fill('#A9714A', 'M150 176L138 203Q150 210 162 203Z');
  fill('#7A4528', 'M128 222Q150 242 172 222Q150 224 128 222Z');

  pen.fillStyle = '#FFFFFF';
  pen.font = 'bold 20px sans-serif';
  pen.textAlign = 'center';
  pen.fillText(caption, WIDTH / 2, 320);
}
