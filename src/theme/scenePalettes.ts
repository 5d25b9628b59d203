import type { SkyPhase } from '@/domain/sky';

export interface ScenePalette {
  /** From the top of the screen to the horizon. */
  sky: [string, string, string];
  /** The sun or the moon. */
  luminary: string;
  /** Null by day. */
  stars: string | null;
  farHills: string;
  nearHills: string;
  /** From the horizon to the foreground. */
  water: [string, string];
  waveCrest: string;
  headland: string;
  /** The intertidal rocks that a falling tide uncovers. */
  shore: string;
  tower: string;
  towerBand: string;
  lantern: string;
}

export const SCENE_PALETTES: Record<SkyPhase, ScenePalette> = {
  day: {
    sky: ['#124F9E', '#3F93DE', '#BFE2F7'],
    luminary: '#FFF2BF',
    stars: null,
    farHills: '#84ADCB',
    nearHills: '#4C819E',
    water: ['#2F8FCE', '#0C4577'],
    waveCrest: '#5FB2E6',
    headland: '#17394C',
    shore: '#5B6B70',
    tower: '#F4F6F8',
    towerBand: '#D9494B',
    lantern: '#FFE39A',
  },
  twilight: {
    sky: ['#191947', '#7A4180', '#F6A56F'],
    luminary: '#FFD9A0',
    stars: '#E9DDF5',
    farHills: '#7D5482',
    nearHills: '#41335F',
    water: ['#6C4D92', '#231A47'],
    waveCrest: '#9370B4',
    headland: '#181835',
    shore: '#3E3558',
    tower: '#E8D2DC',
    towerBand: '#D4707F',
    lantern: '#FFE39A',
  },
  night: {
    sky: ['#03061A', '#0A1740', '#1D3470'],
    luminary: '#F1EFDA',
    stars: '#FFFFFF',
    farHills: '#16264F',
    nearHills: '#0E1A3A',
    water: ['#16306A', '#060E26'],
    waveCrest: '#2A4A8F',
    headland: '#050A1B',
    shore: '#1B2542',
    tower: '#97A3BF',
    towerBand: '#9A5568',
    lantern: '#FFE39A',
  },
};

export const NIGHT_RED_SCENE_PALETTE: ScenePalette = {
  sky: ['#000000', '#0C0000', '#2A0000'],
  luminary: '#9E0000',
  stars: '#B80000',
  farHills: '#1C0000',
  nearHills: '#110000',
  water: ['#240000', '#080000'],
  waveCrest: '#420000',
  headland: '#050000',
  shore: '#1F0000',
  tower: '#660000',
  towerBand: '#2B0000',
  lantern: '#E00000',
};
