interface DatumDescription {
  name: string;
  explanation: string;
}

export const DATUM_DESCRIPTIONS: Record<string, DatumDescription> = {
  MLLW: {
    name: 'Mean lower low water',
    explanation: 'The zero of U.S. nautical charts. Add the tide to a charted depth.',
  },
  MLW: { name: 'Mean low water', explanation: 'Zero is the average of all low tides.' },
  MSL: { name: 'Mean sea level', explanation: 'Zero is the average level of the water.' },
  MTL: { name: 'Mean tide level', explanation: 'Zero is halfway between an average high and low.' },
  MHW: {
    name: 'Mean high water',
    explanation: 'Zero is the average high tide. Charts measure bridge clearance from here.',
  },
  MHHW: {
    name: 'Mean higher high water',
    explanation: 'Zero is the average of each day’s highest tide. Useful for flooding.',
  },
  NAVD: { name: 'NAVD 88', explanation: 'The zero of land surveys and flood maps.' },
  STND: {
    name: 'Station datum',
    explanation: 'The gauge’s own zero, set far below the lowest tide.',
  },
};
