export const SHORT_DISCLAIMER =
  'For planning only. Not for primary navigation. Check official charts, publications and local knowledge.';
