import { emergencyWording } from '@veteran-fitness/core/coach';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useHelpContacts } from '@/lib/coach/help-contacts';
import { GetHelpButton } from './GetHelpButton';

const LONGEST_READ = 2000;

/** The emergency wording, worked out on the phone for typed text that the server will not answer. */
export function useUrgentWording(typed: string): string | null {
  return emergencyWording(typed.slice(0, LONGEST_READ), useHelpContacts());
}

export function UrgentNotice({ wording }: { wording: string | null }): ReactElement | null {
  if (!wording) return null;
  return (
    <Notice kind="error" message={wording}>
      <GetHelpButton />
    </Notice>
  );
}
