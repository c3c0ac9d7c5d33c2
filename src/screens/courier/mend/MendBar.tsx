import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { TOUCH_TARGET } from '../../../components/theme';
import type { Mending, UndoableSave } from '../../../store/selectors/mending';
import type { OutcomeAction } from '../../../utils/domain/queue/action';
import { useMessages } from '../../../utils/i18n';
import { parcelName } from '../parcelName';
import { useUndo } from './useUndo';

interface Props {
  mending: Mending;
  onReopen: (outcome: OutcomeAction) => void;
}

/** The footer of a finished stop: the one way in which its outcome can be taken back now. */
export function MendBar({ mending, onReopen }: Props) {
  const { mend: words } = useMessages();
  const [hadUndo] = useState(mending.way === 'undo');
  if (mending.way === 'undo') return <Undo save={mending.save} />;
  if (mending.way === 'askOffice') return <Remark>{words.askOffice}</Remark>;
  return (
    <>
      <Button
        kind="secondary"
        icon="restore"
        label={words.reopen}
        onPress={() => onReopen(mending.outcome)}
      />
      {/* This takes Undo's place, so that a tap which comes too late hits no button. */}
      {hadUndo && <Remark>{words.undoIsOver}</Remark>}
    </>
  );
}

function Undo({ save }: { save: UndoableSave }) {
  const { mend: words, route } = useMessages();
  const undo = useUndo();
  const parcels = save.outcomes.map(({ parcel }) => parcel);
  const isSeveral = parcels.length > 1;
  return (
    <>
      {isSeveral && (
        <Text variant="bar" color="muted" centered>
          {words.savedTogether(parcels.map((one) => parcelName(one, parcels)).join(', '))}
        </Text>
      )}
      <Button
        kind="secondary"
        icon="undo"
        label={isSeveral ? words.undoAll(parcels.length) : route.undo}
        onPress={() => undo(save)}
      />
    </>
  );
}

const Remark = ({ children }: { children: string }) => (
  <View style={styles.remark}>
    <Text variant="bar" color="muted" centered>
      {children}
    </Text>
  </View>
);

const styles = StyleSheet.create({ remark: { minHeight: TOUCH_TARGET, justifyContent: 'center' } });
