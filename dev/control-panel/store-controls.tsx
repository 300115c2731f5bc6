import { useServices } from '../../mobile/src/platform/services-context.ts';
import { ChipGroup } from '../../mobile/src/ui/chip-group.tsx';
import { Field } from '../../mobile/src/ui/field.tsx';
import { Column } from '../../mobile/src/ui/layout.tsx';
import { SwitchRow } from '../../mobile/src/ui/list-row.tsx';
import type { DevState, StorePurchase } from '../fakes/dev-controls.ts';
import { createStorePurchase } from '../fakes/fake-purchases.ts';

const OUTCOME_OPTIONS = [
  { value: 'purchased', label: 'Succeeds' },
  { value: 'pending', label: 'Stays pending' },
  { value: 'cancelled', label: 'Is cancelled' },
  { value: 'failed', label: 'Fails' },
] as const;

const ACCOUNT_OPTIONS = [
  { value: null, label: 'No purchase' },
  { value: 'pending', label: 'Unpaid' },
  { value: 'purchased', label: 'Paid' },
  { value: 'refunded', label: 'Refunded' },
] as const;

type StoreControlsProps = { state: DevState; onChange: (changes: Partial<DevState>) => void };

export function StoreControls({ state, onChange }: StoreControlsProps) {
  const { generateId } = useServices();
  return (
    <Column gap="sm">
      <Field label="Next purchase">
        <ChipGroup
          label="Next purchase"
          options={OUTCOME_OPTIONS}
          value={state.purchaseOutcome}
          onChange={(purchaseOutcome) => onChange({ purchaseOutcome })}
        />
      </Field>
      <Field label="Store account">
        <ChipGroup<StorePurchase['status'] | null>
          label="Store account"
          options={ACCOUNT_OPTIONS}
          value={state.storePurchase?.status ?? null}
          onChange={(status) =>
            onChange({ storePurchase: status && createStorePurchase(generateId(), status) })
          }
        />
      </Field>
      <SwitchRow
        title="Store unavailable"
        value={state.isStoreUnavailable}
        onChange={(isStoreUnavailable) => onChange({ isStoreUnavailable })}
      />
      <SwitchRow
        title="Consent form allows ads"
        value={state.canRequestAds}
        onChange={(canRequestAds) => onChange({ canRequestAds })}
      />
      <SwitchRow
        title="Fill the next ad request"
        value={state.isAdFilled}
        onChange={(isAdFilled) => onChange({ isAdFilled })}
      />
    </Column>
  );
}
