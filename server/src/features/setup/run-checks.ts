import { SetupError } from '../../settings';
import { type CheckInput, checks } from './checks';

export interface CheckResult {
  subject: string;
  /** `off` is an optional component that is not configured. */
  status: 'ok' | 'off' | 'failed';
  message: string;
}

function formatError(error: NodeJS.ErrnoException, fixHint = ''): string {
  return error instanceof SetupError ? error.message : `${error.message || error.code}\n${fixHint}`.trim();
}

export async function* runChecks(input: CheckInput): AsyncIterable<CheckResult> {
  // One invalid setting fails several checks, and is reported only by the first.
  const subjectByError = new Map<string, string>();
  for (const { subject, run, setupHint = '', fixHint } of checks) {
    try {
      const summary = await run(input);
      yield { subject, status: summary ? 'ok' : 'off', message: summary ?? setupHint };
    } catch (error) {
      const message = formatError(error as Error, fixHint);
      const firstSubject = subjectByError.get(message);
      subjectByError.set(message, firstSubject ?? subject);
      yield { subject, status: 'failed', message: firstSubject ? `Fix "${firstSubject}" first.` : message };
    }
  }
}
