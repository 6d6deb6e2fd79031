import { ALL_PRODUCTS, categoryText } from '@topup/contract';
import type { SellingRule } from '@topup/contract';
import { Fragment, useState } from 'react';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { pricingStrings } from '../../../strings/pricing';
import {
  Button,
  Card,
  Divider,
  ListRow,
  NotLoaded,
  OptionsDialog,
  SectionTitle,
  Text,
  categoryIcon,
} from '../../common';
import { useRules } from '../hooks/useShopPrices';
import { RuleDialog } from './RuleDialog';

export function Rules() {
  const strings = useStrings(pricingStrings);
  const format = useFormat();
  const { data: rules, error, refresh } = useRules();
  const categories = useCatalogue().data?.categories ?? [];
  const [isChoosing, setIsChoosing] = useState(false);
  const [editing, setEditing] = useState<string>();
  if (!rules) return <NotLoaded rows={1} error={error} onRetry={refresh} />;

  const scopes = [
    { value: ALL_PRODUCTS, label: strings.allProducts },
    ...categories.map((category) => ({
      value: category.code,
      label: categoryText(category, format.language).name,
    })),
  ].map((scope) => ({
    ...scope,
    rule: rules.find((rule) => rule.scope === scope.value),
  }));
  const edited = scopes.find(({ value }) => value === editing);

  function describe({ amount, percent, roundTo }: SellingRule) {
    const terms = [
      (amount > 0 || percent === 0) && format.rupiah(amount),
      percent > 0 && `${format.decimal(percent)}%`,
    ];
    const rounding =
      roundTo > 1 ? `, ${strings.roundedTo(format.rupiah(roundTo))}` : '';
    return `+${terms.filter(Boolean).join(' + ')}${rounding}`;
  }

  return (
    <>
      <SectionTitle title={strings.rules} />
      <Card flush>
        {scopes
          .filter(({ rule }, place) => rule || place === 0)
          .map(({ value, label, rule }, place) => (
            <Fragment key={value}>
              {place > 0 && <Divider />}
              <ListRow
                icon={place === 0 ? 'tag' : categoryIcon(value)}
                title={label}
                subtitle={rule ? describe(rule) : strings.noRule}
                onPress={() => setEditing(value)}
              />
            </Fragment>
          ))}
      </Card>
      <Text size="caption" color="muted">
        {strings.rulesHelp}
      </Text>
      <Button
        compact
        variant="text"
        icon="plus"
        label={strings.categoryRule}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionsDialog
          title={strings.categoryRule}
          options={scopes.slice(1)}
          value=""
          onChoose={(scope) => {
            setIsChoosing(false);
            setEditing(scope);
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {edited && (
        <RuleDialog
          scope={edited.value}
          title={edited.label}
          rule={edited.rule}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
