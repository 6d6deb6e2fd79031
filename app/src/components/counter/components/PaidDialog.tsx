import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { counterStrings } from '../../../strings/counter';
import { SaveDialog } from '../../common';
import { useMarkPaid } from '../hooks/useSaleNotes';
import type { Debtor } from '../utils/debtors';

interface PaidDialogProps {
  debtor: Debtor;
  onClose: () => void;
}

export function PaidDialog({ debtor, onClose }: PaidDialogProps) {
  const strings = useStrings(counterStrings);
  const { rupiah } = useFormat();
  const saving = useMarkPaid();
  return (
    <SaveDialog
      title={strings.paidQuestion(debtor.name, rupiah(debtor.total))}
      saveLabel={strings.markPaid}
      saving={saving}
      onSave={async () =>
        (await saving.run(debtor.data.map(({ id }) => id))) && onClose()
      }
      onClose={onClose}
    />
  );
}
