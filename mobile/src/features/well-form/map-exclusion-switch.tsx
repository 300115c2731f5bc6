import type { Well } from '@well/domain/records';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSwitchRow } from '../forms/form-choice-fields.tsx';
import { USER_EDIT_OPTIONS } from '../forms/user-edit-options.ts';
import { usePreferences } from '../preferences/preferences-provider.tsx';
import type { WellForm } from './well-form-values.ts';

type MapExclusionSwitchProps = { form: WellForm; well: Well | undefined };

/**
 * Sets excludeFromMap when a well gets its first clientLabel while shareToMap is on, because the
 * consent covered only the client wells that existed then.
 */
export function MapExclusionSwitch({ form: { control, setValue }, well }: MapExclusionSwitchProps) {
  const { shareToMap = false } = usePreferences().settings;
  const [clientLabel, excludeFromMap] = useWatch({
    control,
    name: ['clientLabel', 'excludeFromMap'],
  });
  const needsClientConsent = shareToMap && clientLabel.trim() !== '';
  const shouldExclude = needsClientConsent && well?.clientLabel === undefined;

  useEffect(() => {
    if (shouldExclude) setValue('excludeFromMap', true, USER_EDIT_OPTIONS);
  }, [shouldExclude, setValue]);

  return (
    <FormSwitchRow
      control={control}
      name="excludeFromMap"
      title="Leave out of the regional map"
      description={
        needsClientConsent && excludeFromMap
          ? 'Switch this off once your client agrees to sharing.'
          : 'This well is not counted, even if you share your wells.'
      }
    />
  );
}
