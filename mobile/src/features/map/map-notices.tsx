import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { OpenSettingsButton } from '../common/open-settings-button.tsx';
import type { CellsResult } from './use-map-cells.ts';
import type { MyLocation } from './use-my-location.ts';

export function LocationNotice({ myLocation }: { myLocation: MyLocation }) {
  const dismissButton = <Button variant="text" label="Dismiss" onPress={myLocation.dismissError} />;
  if (myLocation.isDenied) {
    return (
      <Notice
        tone="info"
        title="Location access is off"
        message="Allow access to see the areas around you."
      >
        <Row wrap justify="space-around">
          <OpenSettingsButton variant="text" />
          {dismissButton}
        </Row>
      </Notice>
    );
  }
  if (!myLocation.hasFailed) return null;
  return (
    <Notice
      tone="warning"
      title="Could not find your location"
      message="Check that location is turned on, and try under open sky."
    >
      {dismissButton}
    </Notice>
  );
}

export function CellsNotice({ result: { query, isTruncated } }: { result: CellsResult }) {
  if (query.status === 'error') {
    return (
      <Notice tone="warning" title="Could not load the areas" message="Check your connection.">
        <Button variant="text" label="Try again" onPress={query.retryQuery} />
      </Notice>
    );
  }
  if (!isTruncated) return null;
  return (
    <Notice
      tone="info"
      title="Some areas are not shown"
      message="There are too many for one view. Zoom in or use your location."
    />
  );
}
