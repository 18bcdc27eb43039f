import sharp from 'sharp';

function renderJpeg(shapes: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** A water heater on a tiled wall. `index` varies the wall's colour. */
export function drawNeedPhoto(index: number): Promise<Buffer> {
  return renderJpeg(`
    <pattern id="tile" width="120" height="120" patternUnits="userSpaceOnUse">
      <rect width="120" height="120" fill="hsl(${195 - index * 160},30%,80%)" stroke="white" stroke-width="5"/>
    </pattern>
    <rect width="1200" height="800" fill="url(#tile)"/>
    <path d="M550 620v180M650 620v180" stroke="slategray" stroke-width="24"/>
    <rect x="440" y="80" width="320" height="560" rx="90" fill="white" stroke="silver" stroke-width="8"/>
    <circle cx="600" cy="480" r="48" fill="gainsboro" stroke="gray" stroke-width="8"/>
    <path d="M600 670q-26 44 0 52q26-8 0-52" fill="steelblue"/>`);
}

export function drawDocument(heading: string, holderName: string): Promise<Buffer> {
  return renderJpeg(`
    <rect width="1200" height="800" fill="tan"/>
    <rect x="100" y="100" width="1000" height="600" rx="36" fill="aliceblue"/>
    <rect x="160" y="270" width="260" height="340" rx="16" fill="lightsteelblue"/>
    <circle cx="290" cy="400" r="66" fill="white"/>
    <path d="M180 610a110 120 0 0 1 220 0" fill="white"/>
    <g font-family="sans-serif" fill="midnightblue">
      <text x="160" y="200" font-size="52" font-weight="bold">${heading}</text>
      <text x="470" y="340" font-size="46">${holderName}</text>
      <text x="470" y="590" font-size="40" fill="firebrick">ΔΕΙΓΜΑ</text>
    </g>`);
}
