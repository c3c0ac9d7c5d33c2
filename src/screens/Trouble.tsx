import type { FallbackProps } from 'react-error-boundary';
import { displayName } from '../../app.json';
import { Button } from '../components/Button';
import { Screen } from '../components/layout/Screen';
import { ScrollArea } from '../components/layout/ScrollArea';
import { Placeholder } from '../components/Placeholder';
import { openStorage } from '../store/commands/launch';
import { useAppDispatch } from '../store/hooks';
import { useMessages } from '../utils/i18n';

function Trouble({ title, body, onRetry }: { title: string; body: string; onRetry?: () => void }) {
  const t = useMessages();
  return (
    <Screen
      title={displayName}
      footer={onRetry && <Button label={t.common.tryAgain} onPress={onRetry} />}
    >
      <ScrollArea>
        <Placeholder icon="alert-circle-outline" title={title} body={body} />
      </ScrollArea>
    </Screen>
  );
}

export function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { trouble } = useMessages();
  return (
    <Trouble
      title={trouble.crashTitle}
      body={trouble.crashBody}
      onRetry={() => resetErrorBoundary()}
    />
  );
}

export function StorageUnreadable() {
  const { trouble } = useMessages();
  const dispatch = useAppDispatch();
  return (
    <Trouble
      title={trouble.diskTitle}
      body={trouble.diskBody}
      onRetry={() => dispatch(openStorage())}
    />
  );
}

export function NoServerAddress() {
  const { trouble } = useMessages();
  return <Trouble title={trouble.buildTitle} body={trouble.buildBody} />;
}
