import { emergencyWording } from '@veteran-fitness/core/coach';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useHelpContacts } from '@/lib/coach/help-contacts';
import { GetHelpButton } from './GetHelpButton';

const LONGEST_READ = 2000;

/** The emergency wording, for typed text that calls for it and that the server will not answer. */
export function UrgentNotice({ typed }: { typed: string }): ReactElement | null {
  const wording = emergencyWording(typed.slice(0, LONGEST_READ), useHelpContacts());
  if (!wording) return null;
  return (
    <Notice kind="error" message={wording}>
      <GetHelpButton />
    </Notice>
  );
}
