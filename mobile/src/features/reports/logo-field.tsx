import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useServices } from '../../platform/services-context.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Field } from '../../ui/field.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { LIGHT_COLORS } from '../../ui/theme/colors.ts';
import { useAsyncAction } from '../common/use-async-action.ts';

/** PNG keeps a transparent background. 512 px give 300 dpi at the largest printed width. */
const LOGO_ENCODING = { mimeType: 'image/png', maxSidePx: 512 } as const;
const LOGO_HEIGHT = 72;

type LogoFieldProps = { value: string | null; onChange: (dataUri: string | null) => void };

export function LogoField({ value, onChange }: LogoFieldProps) {
  const { photoPicker, createImageDataUri, logError, ImageView } = useServices();
  const pickAction = useAsyncAction(async () => {
    const image = await photoPicker.pickSingleImage();
    if (image) onChange(await createImageDataUri(image.uri, LOGO_ENCODING));
  });
  return (
    <Field
      label="Logo"
      hint="The logo stays on this phone."
      error={pickAction.hasFailed ? 'Could not open that image. Choose another one.' : undefined}
    >
      <Column gap="sm">
        {value !== null && (
          <Card
            accessible
            role="img"
            aria-label="Your logo"
            style={{ backgroundColor: LIGHT_COLORS.surface }}
          >
            <Column style={{ height: LOGO_HEIGHT }}>
              <ImageView
                uri={value}
                contentFit="contain"
                onError={() => logError(new Error('reportLogoDataUri could not be decoded'))}
              />
            </Column>
          </Card>
        )}
        <Row wrap gap="sm">
          <Button
            grow
            variant="secondary"
            label={value === null ? 'Choose logo' : 'Change logo'}
            icon={ImagePlus}
            isBusy={pickAction.isPending}
            onPress={pickAction.startAction}
          />
          {value !== null && (
            <Button grow variant="text" label="Remove logo" onPress={() => onChange(null)} />
          )}
        </Row>
      </Column>
    </Field>
  );
}
