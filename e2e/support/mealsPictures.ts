import sharp from 'sharp';

const svg = (width: number, height: number, shapes: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  );

const disc = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

/** Spreads shapes evenly over a disc, as a sunflower does its seeds. */
const scatter = (count: number, draw: (x: number, y: number) => string) =>
  Array.from({length: count}, (_, index) => {
    const distance = 215 * Math.sqrt((index + 0.5) / count);
    const angle = index * 2.39996 + count;
    return draw(
      450 + distance * Math.cos(angle),
      380 + distance * Math.sin(angle),
    );
  }).join('');

export const drawPizza = () =>
  svg(
    900,
    760,
    `<filter id="baked">
       <feTurbulence type="fractalNoise" baseFrequency="0.04" numOctaves="4" result="noise"/>
       <feDisplacementMap in="SourceGraphic" in2="noise" scale="14" result="uneven"/>
       <feDiffuseLighting in="noise" surfaceScale="4" diffuseConstant="1.1"><feDistantLight azimuth="225" elevation="60"/></feDiffuseLighting>
       <feComposite in2="uneven" operator="arithmetic" k1="1"/>
     </filter>
     <rect width="900" height="760" fill="#7a5236"/>${disc(450, 380, 350, '#f4f1ea')}
     <g filter="url(#baked)">
       ${disc(450, 380, 305, '#d59a4e')}${disc(450, 380, 268, '#b93a1c')}${disc(450, 380, 254, '#f5cf6d')}
       ${scatter(70, (x, y) => disc(x, y, 9, '#e09b3a'))}
       ${scatter(19, (x, y) => disc(x, y, 33, '#a82a1a'))}
       ${[0, 45, 90, 135].map(angle => `<path d="M150 380H750" stroke="#8a4b1c" stroke-width="4" transform="rotate(${angle} 450 380)"/>`).join('')}
     </g>`,
  )
    .jpeg()
    .toBuffer();

/** Upright it is 1,500 × 2,000, red above blue. It is stored on its side, with a camera's name and a place. */
export const drawSidewaysPortrait = () =>
  svg(
    2000,
    1500,
    '<rect width="2000" height="1500" fill="blue"/><rect width="1000" height="1500" fill="red"/>',
  )
    .withMetadata({orientation: 6})
    .withExifMerge({
      IFD0: {Make: 'Telltale'},
      IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '30/1 2/1 40/1'},
    })
    .jpeg()
    .toBuffer();

export const drawOnTransparency = () =>
  svg(300, 200, disc(150, 100, 50, 'red'))
    .png()
    .toBuffer();

/** A pixel's red, green and blue, each as 0 or 1. */
export async function colourAt(image: Buffer, left: number, top: number) {
  const pixel = await sharp(image)
    .extract({left, top, width: 1, height: 1})
    .raw()
    .toBuffer();
  return [...pixel].map(level => Math.round(level / 255));
}
