import { useRoute } from '@react-navigation/native';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import { useMessages } from '../../utils/i18n';
import { inNotice } from './lists';
import { useAppNavigation, type Routes } from './navigation';

/** The screens that list, total or search the shipments. */
const SHOWN_ON: readonly string[] = [
  'Home',
  'Scan',
  'Cash',
  'Settlement',
] satisfies (keyof Routes)[];

/** Keeps a partial list from looking whole. */
export function UnreadableNotice() {
  const t = useMessages();
  const navigation = useAppNavigation();
  const { name } = useRoute();
  const unreadable = useAppSelector((state) => state.records?.unreadable);
  if (!unreadable?.length || !SHOWN_ON.includes(name)) return null;

  const { shown, isWhole } = inNotice(unreadable);
  const showAll = {
    label: t.common.showAll(unreadable.length),
    onPress: () => navigation.navigate('Unreadable'),
  };
  return (
    <Notice
      tone="danger"
      title={t.trouble.unreadableShipments(unreadable.length)}
      action={isWhole ? undefined : showAll}
    >
      {[
        t.trouble.unreadableShipmentsBody,
        ...shown.map(
          ({ trackingNumber, field }) =>
            `${trackingNumber || t.trouble.noNumber}. ${t.trouble.field(field)}`,
        ),
      ]}
    </Notice>
  );
}
