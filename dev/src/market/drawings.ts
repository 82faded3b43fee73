import sharp from 'sharp';

const WIDTH = 640;
const HEIGHT = 480;

const between = (low: number, high: number): number =>
  Math.round(low + Math.random() * (high - low));

const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

type Hsl = readonly [hue: number, saturation: number, lightness: number];

/** A slightly different shade each time, with a darker edge. */
const paint = ([hue, saturation, lightness]: Hsl): string =>
  `fill="hsl(${hue + between(-3, 3)},${saturation}%,${lightness + between(-6, 6)}%)"
   stroke="hsl(${hue},${saturation}%,${lightness - 18}%)"`;

const heap = (colour: Hsl, length: number, breadth: number): string =>
  `<rect width="100%" height="100%" ${paint([colour[0], colour[1], colour[2] - 25])}/>` +
  repeat(
    Math.ceil((0.8 * WIDTH * HEIGHT) / (length * breadth)),
    () =>
      `<ellipse rx="${length}" ry="${breadth}" ${paint(colour)}
       transform="translate(${between(0, WIDTH)} ${between(0, HEIGHT)}) rotate(${between(0, 180)})"/>`,
  );

function stack(colour: Hsl, width: number, height: number): string {
  const columns = Math.floor((WIDTH - 60) / width);
  const left = (WIDTH - columns * width) / 2;
  const shed = repeat(
    16,
    n =>
      `<rect x="${n * 40}" width="40" height="400" ${paint([205, 10, 62])}/>`,
  );
  const goods = repeat(
    columns * Math.floor(320 / height),
    n =>
      `<rect x="${left + (n % columns) * width + between(-4, 4)}" y="${420 - (Math.floor(n / columns) + 1) * height}"
       width="${width - 8}" height="${height}" rx="${height / 3}" ${paint(colour)}/>`,
  );
  return `${shed}<rect y="380" width="100%" height="100" fill="#8b8781"/>
    <rect x="${left - 12}" y="420" width="${columns * width + 16}" height="18" fill="#7a5632"/>${goods}`;
}

const VIEWS = {
  milled: [heap([45, 35, 91], 22, 6), stack([45, 15, 90], 112, 40)],
  paddy: [heap([41, 66, 58], 24, 7), stack([36, 36, 56], 140, 52)],
  smoked: [stack([24, 62, 30], 186, 9), stack([24, 45, 28], 140, 104)],
  unsmoked: [stack([46, 62, 72], 186, 9)],
  blocks: [stack([32, 52, 34], 140, 44)],
  lumps: [heap([42, 30, 74], 44, 36)],
};

export type Goods = keyof typeof VIEWS;

const toJpeg = (shapes: string): Promise<Buffer> =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${shapes}</svg>`,
    ),
  )
    .jpeg()
    .toBuffer();

export const drawGoods = (goods: Goods): Promise<Buffer[]> =>
  Promise.all(VIEWS[goods].map(toJpeg));

export const drawLorry = (): Promise<Buffer> =>
  toJpeg(`
    <rect width="100%" height="100%" fill="#cfe6f5"/>
    <rect y="290" width="100%" height="70" fill="#8fb573"/><rect y="350" width="100%" height="130" fill="#8b8781"/>
    ${repeat(20, n => `<rect x="${70 + (n % 5) * 70}" y="${268 - Math.floor(n / 5) * 32}" width="68" height="32" rx="11" ${paint([38, 32, 68])}/>`)}
    <path d="M60 300h370v-110h95l50 80v90H60z" fill="#1f5fa8"/><path d="M450 208h66l36 60H450z" fill="#e4f1fa"/>
    ${[140, 225, 500].map(x => `<circle cx="${x}" cy="366" r="26" fill="#bbb" stroke="#222" stroke-width="20"/>`).join('')}`);

/** Its lines differ each time, so that no two buyers seem to share a document. */
export const drawDocument = (title: string): Promise<Buffer> =>
  toJpeg(`
    <rect width="100%" height="100%" fill="#6b5744"/>
    <rect x="40" y="60" width="560" height="360" rx="20" fill="#e8f1fa"/>
    <text x="72" y="116" font-family="sans-serif" font-size="26" fill="#21357c">SPECIMEN ${title}</text>
    ${repeat(6, n => `<rect x="72" y="${156 + n * 40}" width="${between(140, 330)}" height="14" rx="7" fill="#94a3b8"/>`)}
    <circle cx="505" cy="320" r="54" fill="none" stroke="#b91c1c" stroke-width="6"/>`);
