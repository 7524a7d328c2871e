function createSvgUrl(viewBox: string, elements: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${elements}</svg>`;
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}

export const LOGO_URL = createSvgUrl(
  '0 0 1024 1024',
  `<rect width="1024" height="1024" rx="256" fill="#705CE8"/>
  <g transform="translate(500 540) rotate(-8)" stroke="#705CE8" stroke-width="44" stroke-linecap="round" stroke-linejoin="round">
    <rect x="-236" y="-316" width="472" height="632" rx="72" fill="#FFFFFF" stroke="none"/>
    <path d="M-178-232v20m0 91v20m0 91v20m0 91v20m0 91v20M-52-88 92 0-52 88Z" fill="#705CE8"/>
    <path d="M206-404Q224-282 346-264 224-246 206-124 188-246 66-264 188-282 206-404Z" fill="#FFC65C" paint-order="stroke"/>
  </g>`,
);

/** Three blank posters, for the 404 page. */
export const NOT_FOUND_ILLUSTRATION_URL = createSvgUrl(
  '0 0 200 140',
  `<g fill="#1E1E1E">
    <rect x="14" y="20" width="70" height="112" rx="12" transform="rotate(-14 49 76)"/>
    <rect x="116" y="20" width="70" height="112" rx="12" transform="rotate(14 151 76)"/>
    <rect x="60" y="2" width="80" height="128" rx="12" fill="#2A2A2A"/>
  </g>
  <g stroke-linecap="round" stroke-linejoin="round">
    <path d="M90 51l25 15-25 15Z" fill="#9C8DFF" stroke="#9C8DFF" stroke-width="6"/>
    <path d="M80 48l36 36" stroke="#2A2A2A" stroke-width="10"/>
    <path d="M80 48l36 36" stroke="#9C8DFF" stroke-width="4"/>
  </g>`,
);
