import { CODE_NAME, type CrashReport, FRAME, MAX_FRAMES } from './contract';

const MAX_LINE_LENGTH = 500;
// V8 and Hermes write "at name (file:1:2)". Firefox and Safari write "name@file:1:2".
const FUNCTION_NAME = /^\s*at (?:async |new )?([\w$.<>]+) [([]|^([\w$.<>]+)@/;
const POSITION = /([\w.-]+\.(?:m?js|tsx?|bundle|jsbundle))(?:\/*[?&][^\s:]*)?(:\d+:\d+)\)?$/;

function parseFrame(line: string): string {
  const [, file, position] = POSITION.exec(line) ?? [];
  const [, v8Name, geckoName] = FUNCTION_NAME.exec(line) ?? [];
  return file ? `${v8Name ?? geckoName ?? ''} ${file}${position}`.trim() : '';
}

/** Where in the code an error arose. Its message is left out, since that may quote a person's data. */
export function describeError(error: unknown): Pick<CrashReport, 'errorName' | 'frames'> {
  if (!(error instanceof Error)) return { errorName: 'Error', frames: [] };
  const lines = (error.stack ?? '').replace(`: ${error.message}`, '').split('\n');
  const frames = lines
    .map((line) => parseFrame(line.slice(0, MAX_LINE_LENGTH)))
    .filter((frame) => FRAME.test(frame));
  return {
    errorName: CODE_NAME.test(error.name) ? error.name : 'Error',
    frames: frames.slice(0, MAX_FRAMES),
  };
}
