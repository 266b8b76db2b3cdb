import {
  EQUIPMENT_LABELS,
  GOAL_LABELS,
  LOCATION_LABELS,
  type Situation,
} from '@veteran-fitness/core/contract';
import { changeToday } from '@veteran-fitness/core/ranking';
import { useState, type ReactElement } from 'react';
import { SituationField, useSituationForm } from '@/components/situation/SituationField';
import { LinkRow } from '@/components/ui/Rows';
import { useSaveProfile } from '@/lib/account/profile';
import { useToday } from '@/lib/use-today';
import { useTodayOverride } from '@/stores/today';
import { EditSheet } from './settings';

const PREFERENCES: Record<keyof Situation, { label: string; describe: (chosen: Situation) => string }> = {
  equipment: {
    label: 'Equipment',
    describe: ({ equipment }) => equipment.map((item) => EQUIPMENT_LABELS[item]).join(', '),
  },
  session_minutes: {
    label: 'Session length',
    describe: ({ session_minutes }) => `${session_minutes} minutes`,
  },
  location: { label: 'Place', describe: ({ location }) => LOCATION_LABELS[location] },
  goals: { label: 'Goals', describe: ({ goals }) => goals.map((goal) => GOAL_LABELS[goal]).join(', ') },
};

interface PreferenceProps {
  profile: Situation;
  name: keyof Situation;
}

function PreferenceSheet({
  profile,
  name,
  onClose,
}: PreferenceProps & { onClose: () => void }): ReactElement {
  const { control, handleSubmit } = useSituationForm(profile);
  const save = useSaveProfile();
  const today = useToday();

  const submit = handleSubmit((form) => {
    const change = { [name]: form[name] };
    save.mutate(change, {
      onSuccess(saved) {
        // A change made for today would otherwise hide the new choice from the lists.
        useTodayOverride.setState(({ override }) => ({
          override: changeToday(saved, override, today, change),
        }));
        onClose();
      },
    });
  });

  return (
    <EditSheet title={PREFERENCES[name].label} request={save} onSave={submit} onClose={onClose}>
      <SituationField control={control} name={name} />
    </EditSheet>
  );
}

/** One of the answers given in onboarding. */
export function PreferenceRow(props: PreferenceProps): ReactElement {
  const [open, setOpen] = useState(false);
  const { label, describe } = PREFERENCES[props.name];
  return (
    <>
      <LinkRow label={label} detail={describe(props.profile)} onPress={() => setOpen(true)} />
      {open && <PreferenceSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
