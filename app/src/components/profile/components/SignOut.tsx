import { useState } from 'react';
import { useSessionStage } from '../../../hooks/useSessionStage';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../strings/common';
import { profileStrings } from '../../../strings/profile';
import { Button, Dialog } from '../../common';

export function SignOut() {
  const strings = useStrings(profileStrings);
  const common = useStrings(commonStrings);
  const { signOut } = useSessionStage();
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="signOut"
        label={strings.signOut}
        onPress={() => setIsAsking(true)}
      />
      <Dialog
        visible={isAsking}
        title={strings.signOutQuestion}
        message={strings.signOutHelp}
        onClose={close}
        actions={
          <>
            <Button label={strings.signOut} onPress={signOut} />
            <Button variant="secondary" label={common.cancel} onPress={close} />
          </>
        }
      />
    </>
  );
}
