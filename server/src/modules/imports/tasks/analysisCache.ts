import { isDeepStrictEqual } from 'node:util';
import { analyzeFile, type Analysis, type AnalysisRequest } from '../analysis/analyzeFile.ts';

let latest: { request: AnalysisRequest; analysis: Analysis } | undefined;

/** Reuses the latest analysis when the file, the settings and the department are unchanged. */
export async function getAnalysis(request: AnalysisRequest): Promise<Analysis> {
  if (latest && isDeepStrictEqual(latest.request, request)) return latest.analysis;
  // Frees the previous analysis before the next one is built.
  latest = undefined;
  latest = { request, analysis: await analyzeFile(request) };
  return latest.analysis;
}
