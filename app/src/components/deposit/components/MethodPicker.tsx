import { isBankMethod } from '@topup/contract';
import type { DepositMethod } from '@topup/contract';
import { Fragment } from 'react';
import { useStrings } from '../../../hooks/useStrings';
import { depositStrings } from '../../../strings/deposit';
import { Card, Divider, RadioRow } from '../../common';
import { methodIcon, methodName } from '../utils/methods';

interface MethodPickerProps {
  methods: DepositMethod[];
  chosen: DepositMethod | undefined;
  onChoose: (method: DepositMethod) => void;
}

export function MethodPicker({ methods, chosen, onChoose }: MethodPickerProps) {
  const strings = useStrings(depositStrings);
  return (
    <Card flush role="radiogroup" aria-label={strings.payWith}>
      {methods.map((method, index) => (
        <Fragment key={method}>
          {index > 0 && <Divider />}
          <RadioRow
            icon={methodIcon(method)}
            title={methodName(method, strings)}
            subtitle={
              isBankMethod(method) ? undefined : strings.methodHelp[method]
            }
            isChosen={method === chosen}
            onPress={() => onChoose(method)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
