import { useState } from 'react';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../strings/common';
import { historyStrings } from '../../../strings/history';
import type { DaySpan } from '../../../utils/dates';
import { Button, ButtonRow, Dialog } from '../../common';
import { useToday } from '../hooks/useToday';
import { daysOf, orToday } from '../utils/historyFilter';
import type { Period } from '../utils/historyFilter';
import { DayField } from './DayField';

interface DaysDialogProps {
  period: Period;
  onChoose: (days: DaySpan) => void;
  onClose: () => void;
}

export function DaysDialog({ period, onChoose, onClose }: DaysDialogProps) {
  const common = useStrings(commonStrings);
  const strings = useStrings(historyStrings);
  const today = useToday();
  const [{ first, last }, setDays] = useState(daysOf(orToday(period), today));
  const apply = () =>
    onChoose(first <= last ? { first, last } : { first: last, last: first });

  return (
    <Dialog
      title={strings.chooseDates}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button variant="secondary" label={common.cancel} onPress={onClose} />
          <Button label={strings.apply} onPress={apply} />
        </ButtonRow>
      }
    >
      <DayField
        label={strings.from}
        day={first}
        latest={today}
        onChange={(day) => setDays({ first: day, last })}
      />
      <DayField
        label={strings.to}
        day={last}
        latest={today}
        onChange={(day) => setDays({ first, last: day })}
      />
    </Dialog>
  );
}
