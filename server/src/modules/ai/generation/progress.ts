import type { AiJobProgress } from '../schemas.js';
import type { GenerationContext } from './context.js';

/** Runs `callback` on all inputs concurrently, and reports `step` each time one resolves. */
export function mapWithProgress<Input, Output>(
  context: GenerationContext,
  step: AiJobProgress['step'],
  inputs: Input[],
  callback: (input: Input) => Promise<Output>,
): Promise<Output[]> {
  const totalCount = inputs.length;
  let completedCount = 0;
  context.reportProgress({ step, completedCount, totalCount });

  return Promise.all(
    inputs.map(async (input) => {
      const output = await callback(input);
      completedCount += 1;
      context.reportProgress({ step, completedCount, totalCount });
      return output;
    }),
  );
}
