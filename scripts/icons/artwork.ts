import { PALETTES } from '@/theme/palettes';
import { SCENE_PALETTES } from '@/theme/scenePalettes';

const ARTWORK_SIZE = 1024;

const { twilight, day } = SCENE_PALETTES;

// One tidal cycle that continues past both edges, so that it can be scaled down for Android.
const TIDE_CURVE =
  'M-772 720C-612 720 -516 470 -356 470S-100 720 60 720C200 720 250 490 400 490S610 745 760 745S1000 520 1160 520S1416 745 1576 745';
const WATER = `${TIDE_CURVE}V1600H-772Z`;
const SUN = 'cx="716" cy="420" r="128"';

const DEFINITIONS = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop offset="0.02" stop-color="${twilight.sky[0]}"/>
    <stop offset="0.42" stop-color="${twilight.sky[1]}"/>
    <stop offset="0.72" stop-color="${twilight.sky[2]}"/>
  </linearGradient>
  <linearGradient id="water" gradientUnits="userSpaceOnUse" x1="0" y1="490" x2="0" y2="1024">
    <stop stop-color="${PALETTES.dark.tide}"/>
    <stop offset="1" stop-color="${day.water[1]}"/>
  </linearGradient>
  <radialGradient id="glow">
    <stop offset="0.3" stop-color="${twilight.luminary}" stop-opacity="0.55"/>
    <stop offset="1" stop-color="${twilight.luminary}" stop-opacity="0"/>
  </radialGradient>
  <clipPath id="rounded"><rect width="1024" height="1024" rx="512"/></clipPath>`;

const SKY = '<rect width="1024" height="1024" fill="url(#sky)"/>';

const FOREGROUND = `
  <circle cx="716" cy="420" r="320" fill="url(#glow)"/>
  <circle ${SUN} fill="${twilight.luminary}"/>
  <path d="${WATER}" fill="url(#water)"/>
  <path d="${TIDE_CURVE}" fill="none" stroke="${PALETTES.dark.text}" stroke-width="34"/>`;

const SILHOUETTE = `<circle ${SUN}/><path d="${WATER}"/>`;

/** Android masks an adaptive icon to its central two thirds. */
function scaleToSafeZone(content: string): string {
  return `<g transform="translate(171 171) scale(0.666)">${content}</g>`;
}

function createSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${ARTWORK_SIZE}" height="${ARTWORK_SIZE}"><defs>${DEFINITIONS}</defs>${content}</svg>`;
}

/** SVG source by output file name. */
export const ICON_ARTWORK = {
  'icon.png': createSvg(SKY + FOREGROUND),
  'adaptive-background.png': createSvg(SKY),
  'adaptive-foreground.png': createSvg(scaleToSafeZone(FOREGROUND)),
  'adaptive-monochrome.png': createSvg(scaleToSafeZone(SILHOUETTE)),
  'splash.png': createSvg(`<g clip-path="url(#rounded)">${SKY}${FOREGROUND}</g>`),
};
