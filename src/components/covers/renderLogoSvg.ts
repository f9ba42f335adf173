/** Returns the mark as an SVG document: a path in `mainColor` from which a second arrow forks in `branchColor`. */
export function renderLogoSvg(mainColor: string, branchColor: string): string {
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">',
    '<g fill="none" stroke-width="5" stroke-linecap="round" stroke-linejoin="round">',
    `<path d="M24 34C24 24 32 18 41.5 8.5M30.5 8H42V19.5" stroke="${branchColor}"/>`,
    `<path d="M24 43V34C24 24 16 18 6.5 8.5M17.5 8H6V19.5" stroke="${mainColor}"/>`,
    '</g></svg>',
  ].join('');
}
