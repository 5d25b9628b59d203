import type { Coordinates } from '@/domain/geo';

import { NAME_CORRECTIONS, REJECTED_NAMES } from './corrections';
import { getWaterbodyType, isNamedWaterbody } from './waterbodyTypes';

interface WaterbodyMention {
  name: string;
  /** True when the text places the station relative to the waterbody: "2 miles south of". */
  isLandmark: boolean;
}

const SPELLING_RULES: [RegExp, string][] = [
  [/(?<=[a-z] )(R\.|R$|Riv\b\.?)/g, 'River'],
  [/\b(Cr|Ck|Crk)\b\.?/g, 'Creek'],
  [/\b(Hbr\b\.?|Harbour\b)/g, 'Harbor'],
  [/\bHvn\b/g, 'Haven'],
  [/\b(Chan\b\.?|Chanel\b)/g, 'Channel'],
  [/\b(Str\b\.?|Straits\b)/g, 'Strait'],
  [/\bThoroughfare\b/g, 'Thorofare'],
  [/\bFjord\b/g, 'Fiord'],
  [/^.*\bICWW?\b.*$/g, 'Intracoastal Waterway'],
  [/\b(Saint|St)\b\.? /g, 'St. '],
  [/\bPt\b\.? /g, 'Point '],
  [/\bFt\b\.? /g, 'Fort '],
  [/\bMt\b\.? /g, 'Mount '],
  [/(?<=[a-z] )(I|Is)\. /g, 'Island '],
  [/ Of /g, ' of '],
  [/ De /g, ' de '],
  // U.S. geographic names have no possessive apostrophe.
  [/'s\b/g, 's'],
];

const DIRECTION = String.raw`([NSEW]{1,3}\.?|(north|south|east|west)(east|west)?(ern)?)`;
const PART =
  '(entrance|ent|entr|bar)\\.? channel|entrance|ent|entr|mouth|end|side|bridge|drawbridge|' +
  'jetty|jetties|junction|marina|locks|RR|railroad|highway|\\d+';

/** Words after a name that leave the station in the waterbody: "Cape Fear River entrance". */
const INSIDE_SUFFIX = new RegExp(`( ${DIRECTION})?( (${PART})\\.?)*$`, 'i');
const INSIDE_PREFIX = /^(.* )?(entrance (to|of)|mouth of|head of|end of|in) /i;
const LANDMARK_PREFIX = /^(.* )?(off|of|from|near|above|below|between|approach to) (?=[A-Z])/i;
const LANDMARK_SUFFIX = / approach$/i;
/** A following segment such as "0.3 mile north of". */
const LANDMARK_QUALIFIER = /\b(of|off|from|between|approach|outside)$/i;

const CAPITALIZED_WORDS = /^[A-Z][A-Za-z'.-]+( ([A-Z][A-Za-z'.-]+|of|de|la|du|del))+$/;
const RELATIVE_PHRASE = /^(Off|Between|Entrance) |(?<!^(Strait|Gulf|Bay|Isle)) of /;
/** Parts of a larger waterbody, which identify nothing on their own: "South Fork". */
const GENERIC_NAME = new RegExp(
  `^(${DIRECTION}|the|inner|outer|middle|main|upper|ship|bar|harbor|terminal|yacht) ` +
    '(arm|branch|channel|cove|cut|fork|harbor|narrows|reach|strait)$(?<!(Southwest|Bar) Harbor)',
  'i',
);

function normalizeSpelling(text: string): string {
  const asciiText = text.normalize('NFD').replace(/\p{M}|[‘ʻ]/gu, '');
  return SPELLING_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    asciiText,
  ).replace(/\b(?<=[a-z] )(river|creek|bay|harbor|inlet|sound|cove)\b/g, (term) =>
    term.replace(/\w/, (letter) => letter.toUpperCase()),
  );
}

function isWaterbodyName(text: string, position: Coordinates): boolean {
  if (isNamedWaterbody(text)) return true;
  return (
    CAPITALIZED_WORDS.test(text) &&
    !RELATIVE_PHRASE.test(text) &&
    !GENERIC_NAME.test(text) &&
    !REJECTED_NAMES.has(text) &&
    getWaterbodyType(text, position) !== undefined
  );
}

function parseSegment(segment: string, position: Coordinates): WaterbodyMention | undefined {
  const text = segment.replace(INSIDE_SUFFIX, '').replace(LANDMARK_SUFFIX, '');
  const isApproach = LANDMARK_SUFFIX.test(segment);
  return [
    { name: text, isLandmark: isApproach },
    { name: text.replace(INSIDE_PREFIX, ''), isLandmark: isApproach },
    { name: text.replace(LANDMARK_PREFIX, ''), isLandmark: true },
  ]
    .map((reading) => ({ ...reading, name: NAME_CORRECTIONS[reading.name] ?? reading.name }))
    .find(({ name }) => isWaterbodyName(name, position));
}

/** The waterbodies that `text` mentions, in its order, which runs from specific to general. */
export function parseWaterbodies(text: string, position: Coordinates): WaterbodyMention[] {
  const segments = text
    .split(/[,()@]| at | - /)
    .map((segment) => normalizeSpelling(segment.trim()))
    .filter(Boolean);
  return segments.flatMap((segment, index) => {
    const mention = parseSegment(segment, position);
    if (!mention) return [];
    const isQualified = LANDMARK_QUALIFIER.test(segments[index + 1] ?? '');
    return { name: mention.name, isLandmark: mention.isLandmark || isQualified };
  });
}
