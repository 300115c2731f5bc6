import { useState } from 'react';
import { useServices } from '../../platform/services-context.ts';
import { canSignIn, requestSession } from '../../sync/session/sign-in.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useAsyncAction } from '../common/use-async-action.ts';
import { useAccount } from './account-context.ts';

/** beforeSwitch runs after a successful sign-in, while the present database is still open. */
export function SignInButton({ beforeSwitch }: { beforeSwitch?: () => Promise<void> }) {
  const services = useServices();
  const { sessionStore, syncEngine } = useAccount();
  const [isCancelled, setIsCancelled] = useState(false);

  const signInAction = useAsyncAction(async () => {
    setIsCancelled(false);
    const session = await requestSession(services);
    setIsCancelled(!session);
    if (!session) return;
    await beforeSwitch?.();
    await sessionStore.updateSession(() => session);
    // After an expired sign-in, the same user keeps the same engine.
    await syncEngine?.syncNow();
  });

  if (!canSignIn(services)) return null;
  return (
    <>
      {isCancelled && <Notice tone="info" message="Sign-in was cancelled." />}
      {signInAction.hasFailed && (
        <Notice
          tone="warning"
          title="Could not sign in"
          message="Check your connection, or sign in later. The app works without it."
        />
      )}
      <Button
        label={signInAction.isPending ? 'Signing in…' : 'Continue with Google'}
        isBusy={signInAction.isPending}
        onPress={signInAction.startAction}
      />
    </>
  );
}
