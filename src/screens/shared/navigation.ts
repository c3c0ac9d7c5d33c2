import { useIsFocused, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useAppSelector } from '../../store/hooks';
import type { Shipment } from '../../utils/domain/model';

export type Routes = {
  Home: undefined;
  Scan: undefined;
  VanCheck: undefined;
  Shipment: { id: string; byHandheld?: boolean };
  FoundShipment: { shipment: Shipment };
  Cash: undefined;
  Expenses: undefined;
  Expense: { id?: string };
  Settlement: undefined;
  History: undefined;
  PastDay: { id: string };
  Receive: { show: 'received' | 'flagged' } | undefined;
  /** With the number that was scanned, or the id of a refused shipment to correct. */
  CreateShipment: { trackingNumber?: string; id?: string };
  Batches: undefined;
  Batch: { id: string };
  Lookup: undefined;
  /** With the number as it was scanned or typed, or as the platform spells it. */
  WarehouseShipment: { trackingNumber: string };
  Pending: undefined;
  Changes: undefined;
  Unreadable: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<Routes>>();

/** Neither under another screen nor under sign-in. */
export function useIsInFront(): boolean {
  const isSignedIn = useAppSelector((state) => state.session.ended === null);
  return useIsFocused() && isSignedIn;
}
