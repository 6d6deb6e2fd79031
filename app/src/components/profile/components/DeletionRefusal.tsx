import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import type { ApiError } from '../../../services/api/ApiError';
import { deletionStrings } from '../../../strings/deletion';
import { Button, Notice } from '../../common';

interface DeletionRefusalProps {
  error: ApiError;
}

export function DeletionRefusal({ error }: DeletionRefusalProps) {
  const strings = useStrings(deletionStrings);
  const format = useFormat();
  const navigation = useNavigation();
  if (error.isOutcomeUnknown) {
    return (
      <Notice
        tone="pending"
        title={strings.noAnswer}
        message={strings.noAnswerHelp}
      />
    );
  }
  return (
    <Notice
      tone="failure"
      title={strings.notDeleted}
      message={format.error(error)}
    >
      {error.code === 'transactions_pending' && (
        <Button
          compact
          variant="secondary"
          label={strings.openHistory}
          onPress={() => navigation.navigate('History')}
        />
      )}
    </Notice>
  );
}
