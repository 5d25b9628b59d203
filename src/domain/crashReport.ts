import { truncateText } from './feedback';

const REDACTED = '…';
const MAX_MESSAGE_LENGTH = 400;

/**
 * An error message can embed a search query or a station name, which no pattern distinguishes
 * from other prose. A report therefore keeps only these words, which are common in engine and
 * library errors and identify no location.
 */
const ALLOWED_WORDS = new Set(
  `a access action already an and are argument array assign at be been before boolean but by call
  called callable can cannot catalog character child children class component constant constructor
  context convert could curve data date datum defined depth destructure did does doesn't during
  element empty error event exceeded exist expected failed fewer filter find for found from
  function got handled has have hook hooks id in index infinite initialization initialized input
  inside invalid is it iterable iterator json key length limit many map maximum memory method
  missing module more must name nan native navigation navigator network no not null number object
  of on only or out outside parameter parse previous promise properties property provider range
  react read reading received rejected render rendered request required route screen set size stack
  state station status storage string strings symbol text than the thread time timeout to token too
  type undefined unexpected unknown unsupported update url used valid value variable view was
  while with within worklet write zone`.split(/\s+/),
);

/** Matches "at name (location:line:column)", the frame format of Hermes and V8. */
const FRAME_PATTERN = /^\s*at (?:async |new )?([\w$.<>?]+) \((.*):(\d+):(\d+)\)$/;
const SCRIPT_NAME_PATTERN = /[\w.-]+\.(?:jsbundle|bundle|js)\b/;

function redactWord(word: string): string {
  const bareWord = word.replace(/^['"`(]+|['"`).,:;]+$/g, '');
  return ALLOWED_WORDS.has(bareWord.toLowerCase()) ? word : REDACTED;
}

function redactMessage(message: string): string {
  return (message.slice(0, MAX_MESSAGE_LENGTH).match(/\S+/g) ?? [])
    .map(redactWord)
    .filter((word, index, words) => word !== REDACTED || words[index - 1] !== REDACTED)
    .join(' ');
}

/** Reduces the location to a script name: a path holds an install id, and a URL a query. */
function formatFrame(stackLine: string): string | null {
  const match = FRAME_PATTERN.exec(stackLine);
  if (!match) return null;
  const [, functionName, location = '', line, column] = match;
  const scriptName = SCRIPT_NAME_PATTERN.exec(location)?.[0] ?? 'unknown';
  return `  at ${functionName} (${scriptName}:${line}:${column})`;
}

function listFrames({ message, stack = '' }: Error): string[] {
  // The stack starts with the message, whose lines can resemble frames.
  return stack
    .replace(message, '')
    .split('\n')
    .map(formatFrame)
    .filter((frame) => frame !== null);
}

/** The text of a crash report: the error's name, its redacted message and its stack frames. */
export function formatCrashReport(thrownValue: unknown): string {
  if (thrownValue instanceof Error) {
    const summary = `${thrownValue.name}: ${redactMessage(thrownValue.message)}`;
    return truncateText([summary, ...listFrames(thrownValue)].join('\n'));
  }
  return typeof thrownValue === 'string'
    ? `Thrown string: ${redactMessage(thrownValue)}`
    : `Thrown ${typeof thrownValue}`;
}
