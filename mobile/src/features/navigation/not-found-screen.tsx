import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { Button } from '../../ui/button.tsx';
import { StackHeader } from '../../ui/header.tsx';
import { MessageState } from '../../ui/message-state.tsx';
import { Screen } from '../../ui/screen.tsx';

export function NotFoundScreen({ title = 'Page not found' }: { title?: string }) {
  const router = useRouter();
  return (
    <Screen header={<StackHeader title="" />}>
      <MessageState icon={SearchX} tone="neutral" title={title} message="It may have been deleted.">
        <Button label="Go to Wells" onPress={() => router.dismissTo('/')} />
      </MessageState>
    </Screen>
  );
}
