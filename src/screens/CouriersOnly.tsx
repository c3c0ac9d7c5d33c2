import { displayName } from '../../app.json';
import { Screen } from '../components/layout/Screen';
import { ScrollArea } from '../components/layout/ScrollArea';
import { Placeholder } from '../components/Placeholder';
import { useMessages } from '../utils/i18n';
import { HomeTools } from './shared/HomeTools';

export function CouriersOnly() {
  const { signIn } = useMessages();
  return (
    <Screen title={displayName} tools={<HomeTools />}>
      <ScrollArea>
        <Placeholder
          icon="truck-outline"
          title={signIn.couriersOnlyTitle}
          body={signIn.couriersOnlyBody}
        />
      </ScrollArea>
    </Screen>
  );
}
