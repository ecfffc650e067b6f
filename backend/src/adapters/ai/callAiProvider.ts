import { ApiError } from '../../http/apiError';

/** Runs one provider call and reports its failure as `ai_unavailable`. */
export async function callAiProvider<Result>(runCall: () => Promise<Result>): Promise<Result> {
  try {
    return await runCall();
  } catch (error) {
    throw new ApiError('ai_unavailable', 'The AI provider returned no valid result', { cause: error });
  }
}
