import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { Entry } from '../../components/Entry';
import { SaveError } from '../../components/form/SaveError';
import { Screen } from '../../components/layout/Screen';
import { Placeholder } from '../../components/Placeholder';
import { SectionHeading } from '../../components/SectionHeading';
import { markChangesSeen } from '../../store/commands/books';
import { useMessages } from '../../utils/i18n';
import { describeChange } from '../shared/describeChange';
import { LIST_PROPS } from '../shared/lists';
import type { ScreenProps } from '../shared/navigation';
import { RefusalsNotice } from '../shared/RefusalsNotice';
import { useChanges } from '../shared/useChanges';
import { useSave } from '../shared/useSave';

/** All the unseen changes, when they are too many for their notice. */
export function Changes({ navigation }: ScreenProps<'Changes'>) {
  const t = useMessages();
  const { save, saveError } = useSave();
  const changes = useChanges();

  async function finish() {
    if (await save(markChangesSeen(changes))) navigation.popToTop();
  }

  return (
    <Screen
      title={t.changes.title}
      onBack={navigation.goBack}
      footer={
        <>
          <SaveError message={saveError} />
          <Button label={t.common.ok} onPress={finish} />
        </>
      }
    >
      <FlatList
        {...LIST_PROPS}
        data={changes}
        keyExtractor={({ id, kind }) => `${id} ${kind}`}
        renderItem={({ item }) => {
          const { what, subject } = describeChange(t, item);
          return <Entry title={subject} detail={what} />;
        }}
        ListHeaderComponent={
          <>
            <RefusalsNotice />
            {changes.length > 0 && (
              <SectionHeading>{t.changes.count(changes.length)}</SectionHeading>
            )}
          </>
        }
        ListEmptyComponent={<Placeholder icon="check" title={t.changes.none} />}
      />
    </Screen>
  );
}
