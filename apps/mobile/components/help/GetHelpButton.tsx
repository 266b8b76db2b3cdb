import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { HelpSheet } from './HelpSheet';

/** Small enough for a screen's header. It needs no connection. */
export function GetHelpButton(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label="Get help now"
        icon={LifeBuoy}
        variant="ghost"
        size="small"
        onPress={() => setOpen(true)}
      />
      {open && <HelpSheet onClose={() => setOpen(false)} />}
    </>
  );
}
