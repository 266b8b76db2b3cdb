import { cueFor, type Step } from '@veteran-fitness/core/workout';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import * as Speech from 'expo-speech';
import { useEffect, useRef } from 'react';
import { useAnnouncement } from '@/components/ui/Notice';
import { useSpokenCues } from '@/stores/spoken-cues';

function vibrate(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}

function say(words: string): void {
  // In a session of its own, iOS lowers the member's music under the voice and does not stop it.
  Speech.speak(words, { language: 'en', useApplicationAudioSession: false });
}

/** Marks each change of step once: to a screen reader, with a vibration, and aloud if that is switched on. */
export function useStepCues(step: Step, paused: boolean): void {
  const cue = cueFor(step);
  const speaking = useSpokenCues((state) => state.on) && !paused;
  const lastIndex = useRef(step.index);
  const lastSpoken = useRef<string>(undefined);

  useAnnouncement(cue);
  useEffect(() => {
    if (lastIndex.current !== step.index) vibrate();
    lastIndex.current = step.index;
  }, [step.index]);
  useEffect(() => {
    if (!speaking || lastSpoken.current === cue) return;
    lastSpoken.current = cue;
    say(cue);
    return () => void Speech.stop();
  }, [cue, speaking]);
}

export function cueFinish(): void {
  vibrate();
  if (useSpokenCues.getState().on) say('Workout complete.');
}
