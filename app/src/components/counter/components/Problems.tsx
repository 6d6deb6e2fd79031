import type { Transaction } from '@topup/contract';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { counterStrings } from '../../../strings/counter';
import { Notice, Text } from '../../common';

interface ProblemsProps {
  sale: Transaction;
}

/** What was reported about a sale, and what staff answered. */
export function Problems({ sale }: ProblemsProps) {
  const strings = useStrings(counterStrings);
  const { shortDateTime } = useFormat();
  return sale.problems?.map(({ text, reportedAt, answer, answeredAt }) => (
    <Notice
      key={reportedAt}
      icon="message"
      title={strings.reported(shortDateTime(reportedAt))}
      message={text}
    >
      {answeredAt && (
        <Text selectable size="small">
          <Text
            size="small"
            font="bold"
          >{`${strings.answered(shortDateTime(answeredAt))}\n`}</Text>
          {answer}
        </Text>
      )}
    </Notice>
  ));
}
