/**
 * Whether a reply that still breaks a rule after the last repair fails the job (`fatal`), or is used
 * anyway (`tolerated`).
 */
const severityByRule = {
  schema: 'fatal',
  dates: 'fatal',
  times: 'fatal',
  window: 'fatal',
  overnight_journey: 'fatal',
  duplicate_option: 'fatal',
  alternative_type: 'fatal',
  repeated_sight: 'tolerated',
  pace: 'tolerated',
  budget: 'tolerated',
  decision_point: 'tolerated',
} as const;

export type Rule = keyof typeof severityByRule;

export interface Violation {
  rule: Rule;
  /** Tells the model what to change. It quotes the reply, so it must not be logged. */
  message: string;
}

export function hasFatalViolation(violations: Violation[]): boolean {
  return violations.some(({ rule }) => severityByRule[rule] === 'fatal');
}

export class InvalidReplyError extends Error {
  override readonly name = 'InvalidReplyError';
  readonly rules: Rule[];

  constructor(promptName: string, rules: Rule[]) {
    super(`The ${promptName} reply violates these rules after repair: ${[...new Set(rules)].join(', ')}`);
    this.rules = rules;
  }
}
