import { LIMITS } from '@well/domain/records';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useWatch } from 'react-hook-form';
import { useServices } from '../../platform/services-context.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { FieldRow } from '../../ui/field.tsx';
import { Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Section } from '../../ui/section.tsx';
import { OpenSettingsButton } from '../common/open-settings-button.tsx';
import { useAsyncAction } from '../common/use-async-action.ts';
import { usePermission } from '../common/use-permission.ts';
import { FormNumberField } from '../forms/form-number-field.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { getAppliedGpsFix, type WellForm } from './well-form-values.ts';

/** A coarser fix may point to a neighbour's well. */
const MAX_GOOD_ACCURACY_M = 30;

function AccuracyBadge({ accuracyM }: { accuracyM: number }) {
  const accuracyText = useFormatter().formatQuantity(accuracyM, 'length', 0);
  return (
    <Row>
      {accuracyM <= MAX_GOOD_ACCURACY_M ? (
        <Badge tone="ok" label={`GPS accurate to ${accuracyText}`} />
      ) : (
        <Badge tone="watch" label={`Only accurate to ${accuracyText}. Try under open sky.`} />
      )}
    </Row>
  );
}

export function LocationSection({ form }: { form: WellForm }) {
  const { control } = form;
  const { location } = useServices();
  const permission = usePermission(location.permission);
  const [gpsFix, lat, lon] = useWatch({ control, name: ['gpsFix', 'lat', 'lon'] });
  const accuracyM = getAppliedGpsFix({ gpsFix, lat, lon })?.accuracyM;

  const locateAction = useAsyncAction(async () => {
    if (!(await permission.requestAccess())) return;
    const fix = await location.getCurrentFix();
    form.setValue('gpsFix', fix);
    form.setValue('lat', fix.lat, { shouldDirty: true });
    form.setValue('lon', fix.lon, { shouldDirty: true });
    await form.trigger(['lat', 'lon']);
  });

  return (
    <Section title="Location">
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={locateAction.isPending ? 'Finding your location…' : 'Use my location'}
        isBusy={locateAction.isPending}
        onPress={locateAction.startAction}
      />
      {permission.isDenied && (
        <Notice
          tone="info"
          title="Location access is off"
          message="Type the coordinates below, or allow access."
        >
          <OpenSettingsButton variant="text" />
        </Notice>
      )}
      {locateAction.hasFailed && (
        <Notice
          tone="warning"
          title="Could not find your location"
          message="Check that location is turned on and try under open sky, or type the coordinates."
        />
      )}
      <FieldRow>
        <FormNumberField
          control={control}
          name="lat"
          label="Latitude"
          quantity="coordinate"
          range={LIMITS.lat}
          hint="South is negative"
          findConflict={(values) =>
            values.lat === null && values.lon !== null ? 'Enter the latitude too.' : undefined
          }
        />
        <FormNumberField
          control={control}
          name="lon"
          label="Longitude"
          quantity="coordinate"
          range={LIMITS.lon}
          hint="West is negative"
          findConflict={(values) =>
            values.lon === null && values.lat !== null ? 'Enter the longitude too.' : undefined
          }
        />
      </FieldRow>
      {accuracyM !== undefined && <AccuracyBadge accuracyM={accuracyM} />}
    </Section>
  );
}
