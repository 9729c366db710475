import type {
  BrandCheck,
  BrandCheckState,
  BrandFlag,
  BrandGuidelines,
  BrandGuidelinesRequest,
  RunBrandCheckRequest,
} from '@/api/generated/types.gen';

import { createRoute, FakeError, type FakeRoute } from '../fake-route';

/** The flag for the sample take, whatever the guidelines say. */
const SAMPLE_FLAG: BrandFlag = {
  phrase: 'guaranteed returns',
  guideline: 'Never promise results.',
  suggestion: 'Try “potential returns”',
  startMs: 9120,
  endMs: 10_380,
};

export function createBrandRoutes(): FakeRoute[] {
  let guidelines: BrandGuidelines = { text: '', updatedAt: null, ruleCount: 0 };
  const checks = new Map<string, BrandCheck>();

  return [
    createRoute<BrandGuidelines>('GET', '/brand-guidelines', () => guidelines),
    createRoute<BrandGuidelines, BrandGuidelinesRequest>('PUT', '/brand-guidelines', ({ body }) => {
      const ruleCount = body.text.split('\n').filter(Boolean).length;
      guidelines = { text: body.text, updatedAt: new Date().toISOString(), ruleCount };
      return guidelines;
    }),
    createRoute<BrandCheck, RunBrandCheckRequest>('POST', '/brand-check', ({ body }) => {
      if (!guidelines.updatedAt) throw new FakeError(400, 'no_guidelines');
      const check: BrandCheck = {
        id: `check-${body.takeId}`,
        takeId: body.takeId,
        score: 74,
        flags: [SAMPLE_FLAG],
        checkedGuidelineCount: guidelines.ruleCount,
        uncheckedGuidelines: [],
        checkedText: body.words.map(({ text }) => text).join(' '),
        guidelinesUpdatedAt: guidelines.updatedAt,
        createdAt: new Date().toISOString(),
      };
      checks.set(body.takeId, check);
      return check;
    }),
    createRoute<BrandCheckState>('GET', '/takes/:id/brand-check', ({ params }) => ({
      check: checks.get(params.id ?? '') ?? null,
    })),
  ];
}
