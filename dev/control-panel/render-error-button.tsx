import { useState } from 'react';
import { Button } from '../../mobile/src/ui/button.tsx';

/** Shows the root error boundary. */
export function RenderErrorButton() {
  const [shouldThrow, setShouldThrow] = useState(false);
  if (shouldThrow) throw new Error('The dev controls requested a render error');
  return (
    <Button label="Throw a render error" variant="secondary" onPress={() => setShouldThrow(true)} />
  );
}
