import { CODE_NAME, type CrashReport, FRAME, MOST_FRAMES } from './contract';

const LONGEST_LINE = 500;
// V8 and Hermes write "at name (file:1:2)". Firefox and Safari write "name@file:1:2".
const FUNCTION_NAME = /^\s*at (?:async |new )?([\w$.<>]+) [([]|^([\w$.<>]+)@/;
const POSITION = /([\w.-]+\.(?:m?js|tsx?|bundle|jsbundle))(?:\/*[?&][^\s:]*)?(:\d+:\d+)\)?$/;

function frameOf(line: string): string {
  const [, file, position] = POSITION.exec(line) ?? [];
  const [, named, alsoNamed] = FUNCTION_NAME.exec(line) ?? [];
  return file ? `${named ?? alsoNamed ?? ''} ${file}${position}`.trim() : '';
}

/** Where in the code an error arose. Its message is left out, since that may quote a person's data. */
export function describeError(error: unknown): Pick<CrashReport, 'errorName' | 'frames'> {
  if (!(error instanceof Error)) return { errorName: 'Error', frames: [] };
  const lines = (error.stack ?? '').replace(`: ${error.message}`, '').split('\n');
  const frames = lines
    .map((line) => frameOf(line.slice(0, LONGEST_LINE)))
    .filter((frame) => FRAME.test(frame));
  return {
    errorName: CODE_NAME.test(error.name) ? error.name : 'Error',
    frames: frames.slice(0, MOST_FRAMES),
  };
}
