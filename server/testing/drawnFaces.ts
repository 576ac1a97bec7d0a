import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

/** Most drawn faces match each other. The models tell these two apart. */
const FACES = {
  round: {
    jaw: 81,
    eyeGap: 22,
    eye: 3,
    browY: 149,
    nose: 9,
    noseY: 200,
    lips: 7,
    mouth: 28,
  },
  narrow: {
    jaw: 58,
    eyeGap: 35,
    eye: 6,
    browY: 158,
    nose: 15,
    noseY: 199,
    lips: 4,
    mouth: 16,
  },
};
export type DrawnFace = keyof typeof FACES;

const HAIR = '#2B1B12';

const oval = (fill: string, y: number, rx: number, ry: number, x = 0) =>
  `<ellipse fill="${fill}" cx="${150 + x}" cy="${y}" rx="${rx}" ry="${ry}"/>`;
const pair = (fill: string, y: number, rx: number, ry: number, x: number) =>
  oval(fill, y, rx, ry, -x) + oval(fill, y, rx, ry, x);

export function drawFace(name: DrawnFace) {
  const { jaw, eyeGap, eye, browY, nose, noseY, lips, mouth } = FACES[name];
  const shapes = [
    oval('#AABBCC', 200, 300, 400),
    oval('#1F3A5F', 400, 140, 120),
    oval(HAIR, 150, jaw + 8, 80),
    oval('#CE9468', 188, jaw, 92),
    pair(HAIR, browY, 18, 2, eyeGap),
    pair('#F4EDE6', 170, 14, eye, eyeGap),
    pair(HAIR, 170, 6, eye, eyeGap),
    oval('#A9714A', noseY, nose, 9),
    pair(HAIR, noseY + 4, 3, 2, nose / 2),
    oval('#8A4538', 240, mouth, lips),
  ].join('');
  const svg = `<svg width="480" height="640" viewBox="0 0 300 400">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).blur(2);
}

/** In base64. The added bytes make it new, since a used selfie is refused. */
export const asNewSelfie = (jpeg: Buffer) =>
  Buffer.concat([jpeg, randomBytes(16)]).toString('base64');

export const drawnSelfie = async (name: DrawnFace, light = 1) =>
  asNewSelfie(await drawFace(name).linear(light).jpeg().toBuffer());
