import type { Situation } from '@veteran-fitness/core/contract';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet, SheetSection } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { EquipmentChoice, LengthChoice, LocationChoice } from './choices';

interface SituationSheetProps {
  situation: Situation;
  onChange: (changes: Partial<Situation>) => void;
  onClose: () => void;
}

export function SituationSheet({ situation, onChange, onClose }: SituationSheetProps): ReactElement {
  return (
    <Sheet title="Just for today" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <Text variant="detail" tone="muted">
        Your usual choices come back tomorrow.
      </Text>
      <SheetSection title="Time">
        <LengthChoice
          layout="chips"
          value={situation.session_minutes}
          onChange={(session_minutes) => onChange({ session_minutes })}
        />
      </SheetSection>
      <SheetSection title="Place">
        <LocationChoice
          layout="chips"
          value={situation.location}
          onChange={(location) => onChange({ location })}
        />
      </SheetSection>
      <SheetSection title="Equipment">
        <EquipmentChoice
          layout="chips"
          value={situation.equipment}
          onChange={(equipment) => onChange({ equipment })}
        />
      </SheetSection>
    </Sheet>
  );
}
