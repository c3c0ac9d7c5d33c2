import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sessionEnded } from '../../store/slices/session';
import { useMessages } from '../../utils/i18n';

export function SignInOffer({ inset }: { inset?: boolean }) {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const isOffered = useAppSelector((state) => state.sync.offersSignIn);
  if (!isOffered) return null;
  return (
    <Notice
      tone="warning"
      inset={inset}
      action={{ label: t.trouble.signInAgain, onPress: () => dispatch(sessionEnded('renewing')) }}
    >
      {t.trouble.nothingGetsThrough}
    </Notice>
  );
}
