import { memo, useState } from 'react';
import { CountTabs } from '../../../components/CountTabs';
import { Placeholder } from '../../../components/Placeholder';
import { useAppSelector } from '../../../store/hooks';
import { selectRowGroups } from '../../../store/selectors/runningList';
import { ROW_GROUPS, type RowGroup } from '../../../utils/domain/warehouse/runningList';
import { useMessages } from '../../../utils/i18n';
import { StorageNotices } from '../../shared/notices';
import { usePullToRefresh } from '../../shared/usePullToRefresh';
import { IssuedNumber } from '../create/IssuedNumber';
import { renderParcel } from '../ParcelRow';
import type { CameraState } from '../../shared/scanner/CameraNotice';
import { ScanList } from '../../shared/scanner/ScanList';

interface Props extends CameraState {
  opensOn?: RowGroup;
}

export const RunningList = memo(function RunningList({ opensOn = 'all', ...camera }: Props) {
  const t = useMessages();
  const groups = useAppSelector(selectRowGroups);
  const refreshControl = usePullToRefresh();
  const [shown, setShown] = useState(opensOn);

  return (
    <ScanList
      data={groups[shown]}
      renderItem={renderParcel}
      refreshControl={refreshControl}
      tab={shown}
      tabs={
        <CountTabs
          label={t.receive.list}
          tabs={ROW_GROUPS.map((name) => ({
            name,
            label: t.receive.counts[name],
            count: groups[name].length,
            isAlarming: name === 'flagged',
          }))}
          value={shown}
          onChange={setShown}
        />
      }
      notices={
        <>
          <IssuedNumber />
          <StorageNotices />
        </>
      }
      camera={camera}
      ListEmptyComponent={
        groups.all.length === 0 ? (
          <Placeholder title={t.receive.emptyTitle} body={t.receive.emptyBody} />
        ) : (
          <Placeholder title={t.receive.noneOfThese} />
        )
      }
    />
  );
});
