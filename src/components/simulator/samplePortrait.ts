const WIDTH = 300;
const HEIGHT = 400;
const SCALE = 1.6;
const UNIFORM = '#1F3A5F';

/** A drawn guard, plainly not a photo. No two are alike, because the server refuses a used selfie. */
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
  fill('#B97F55', 'M126 230H174V272L150 292L126 272Z');
  fill('#CE9468', oval(150, 185, 58, 70));
  fill(UNIFORM, 'M90 152L80 116Q150 78 220 116L210 152Z');
  fill('#14263F', 'M86 148H214Q150 186 86 148Z');
  fill('#FFB020', oval(150, 124, 9, 11));
  fill('#2B1B12', oval(128, 190, 5, 6) + oval(172, 190, 5, 6));
  fill('#7A4528', 'M130 220Q150 238 170 220Q150 228 130 220Z');

  pen.fillStyle = '#FFFFFF';
  pen.font = 'bold 20px sans-serif';
  pen.textAlign = 'center';
  pen.fillText(caption, WIDTH / 2, 320);
}
