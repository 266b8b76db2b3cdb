import type { Step } from '@veteran-fitness/core/ranking';
import { useEffect } from 'react';
import { prefetchClips } from '@/lib/media/prefetch-clips';

/** A routine that has been opened can be played offline. */
export function useClipsFor(steps: Step[]): void {
  useEffect(() => void prefetchClips(steps.map((step) => step.exercise)), [steps]);
}
