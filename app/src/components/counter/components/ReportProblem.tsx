import { PROBLEM_MAX_LENGTH } from '@topup/contract';
import type { Transaction } from '@topup/contract';
import { useState } from 'react';
import { useStrings } from '../../../hooks/useStrings';
import { counterStrings } from '../../../strings/counter';
import { Button, Notice } from '../../common';
import { useReportProblem } from '../hooks/useSaleNotes';
import { TextDialog } from './TextDialog';

interface ReportProblemProps {
  sale: Transaction;
}

export function ReportProblem({ sale }: ReportProblemProps) {
  const strings = useStrings(counterStrings);
  const reporting = useReportProblem(sale);
  const [isWriting, setIsWriting] = useState(false);
  return (
    <>
      {sale.problems?.at(-1)?.answer === null ? (
        <Notice icon="clock" message={strings.awaitingAnswer} />
      ) : (
        <Button
          compact
          variant="text"
          icon="help"
          label={strings.report}
          onPress={() => setIsWriting(true)}
        />
      )}
      {isWriting && (
        <TextDialog
          multiline
          title={strings.report}
          label={strings.whatHappened}
          hint={strings.reportHint}
          whenMissing={strings.reportMissing}
          maxLength={PROBLEM_MAX_LENGTH}
          saveLabel={strings.send}
          saving={reporting}
          onClose={() => {
            setIsWriting(false);
            reporting.clearError();
          }}
        />
      )}
    </>
  );
}
