import { useState, type ReactElement, type ReactNode } from 'react';
import { CountTabs } from '../../../components/CountTabs';
import { Placeholder } from '../../../components/Placeholder';
import type { Count, Tally } from '../../../utils/domain/tally';
import { useMessages } from '../../../utils/i18n';
import { RecordNotices } from '../notices';
import type { CameraState } from './CameraNotice';
import { ScanList } from './ScanList';

interface Props<Name extends Count> extends CameraState {
  tally: Tally;
  /** The counts that get a tab. The list starts on `missing`. */
  tabs: readonly (Name | 'missing')[];
  /** Each count's name, and what stands in place of its list while that is empty. */
  words: Record<'counts' | 'none', Record<Name | 'missing', string>>;
  renderRow: (number: string) => ReactElement;
  notices?: ReactNode;
}

/** The counts of a check against a list, and the numbers behind the chosen one. */
export function TallyList<Name extends Count>(props: Props<Name>) {
  const { tally, tabs, words, renderRow, notices, ...camera } = props;
  const t = useMessages();
  const [shown, setShown] = useState<Name | 'missing'>('missing');

  return (
    <ScanList
      data={tally[shown]}
      keyExtractor={(number) => number}
      renderItem={({ item }) => renderRow(item)}
      tab={shown}
      tabs={
        <CountTabs
          label={t.intake.numbers}
          tabs={tabs.map((name) => ({
            name,
            label: words.counts[name],
            count: tally[name].length,
            isAlarming: name === 'extra',
          }))}
          value={shown}
          onChange={setShown}
        />
      }
      notices={
        <>
          {notices}
          <RecordNotices />
        </>
      }
      camera={camera}
      ListEmptyComponent={<Placeholder title={words.none[shown]} />}
    />
  );
}
