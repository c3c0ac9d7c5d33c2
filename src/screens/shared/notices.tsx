import { memo } from 'react';
import { Notice } from '../../components/Notice';
import { syncNow } from '../../store/commands/pending';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { unreadableSeen } from '../../store/slices/disk';
import { useMessages } from '../../utils/i18n';
import { DamageNotice } from './DamageNotice';
import { useToday } from './device';
import { SignInOffer } from './SignInOffer';
import { UnreadableNotice } from './UnreadableNotice';
import { useProblemText } from './useProblemText';

export const StorageNotices = memo(function StorageNotices() {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const { writeFailed, unreadable } = useAppSelector((state) => state.disk);
  return (
    <>
      {writeFailed && <Notice tone="danger">{t.trouble.diskFull}</Notice>}
      <DamageNotice />
      {unreadable > 0 && (
        <Notice
          tone="danger"
          action={{ label: t.common.ok, onPress: () => dispatch(unreadableSeen()) }}
        >
          {t.trouble.unreadable(unreadable)}
        </Notice>
      )}
    </>
  );
});

/** For every screen that shows the platform's records: why they may not be the whole truth. */
export const RecordNotices = memo(function RecordNotices() {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const today = useToday();
  const problem = useProblemText();
  const staleSince = useAppSelector(({ sync, records }) => sync.problem && records?.fetchedAt);
  return (
    <>
      <StorageNotices />
      <SignInOffer />
      <UnreadableNotice />
      {staleSince && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          action={{ label: t.common.retry, onPress: () => dispatch(syncNow()) }}
        >
          {`${t.trouble.stale(t.time(staleSince, today))} ${problem}`}
        </Notice>
      )}
    </>
  );
});
