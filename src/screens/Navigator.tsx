import {
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { clearFlash } from '../components/Flash';
import { followStack } from '../store/commands/draft';
import { useAppDispatch } from '../store/hooks';
import type { Role } from '../utils/domain/model';
import { Cash } from './courier/Cash';
import { ExpenseForm } from './courier/expenses/ExpenseForm';
import { Expenses } from './courier/expenses/Expenses';
import { PastDayScreen } from './courier/history/ClosedDay';
import { History } from './courier/history/History';
import { Home } from './courier/Home';
import { Scan } from './courier/scan/Scan';
import { Settlement } from './courier/settlement/Settlement';
import { FoundShipment } from './courier/shipment/FoundShipment';
import { ShipmentCard } from './courier/shipment/ShipmentCard';
import { VanCheck } from './courier/van/VanCheck';
import { Changes } from './pending/Changes';
import { PendingActions } from './pending/PendingActions';
import { SyncAlerts } from './pending/SyncAlerts';
import { Unreadable } from './pending/Unreadable';
import { Settings } from './Settings';
import { Coverable } from './shared/Coverable';
import type { Routes } from './shared/navigation';
import { useRestoredStack } from './useRestoredStack';
import { CreateShipment } from './warehouse/create/CreateShipment';
import { WarehouseHome } from './warehouse/home/Home';
import { Batch } from './warehouse/intake/Batch';
import { Batches } from './warehouse/intake/Batches';
import { Receive } from './warehouse/receive/Receive';
import { Lookup } from './warehouse/shipment/Lookup';
import { WarehouseShipment } from './warehouse/shipment/WarehouseShipment';

const Stack = createNativeStackNavigator<Routes>();

function InStack({ children }: { children: ReactNode }) {
  return <Coverable covered={!useIsFocused()}>{children}</Coverable>;
}

const screenLayout = ({ children }: { children: ReactNode }) => <InStack>{children}</InStack>;

/** A role's navigator holds only its own screens, so no other can be reached. */
export function Navigator({ role }: { role: Role }) {
  const container = useNavigationContainerRef<Routes>();
  const dispatch = useAppDispatch();
  const initialState = useRestoredStack(container);
  const depth = useRef((initialState?.routes.length ?? 1) - 1);

  function tidyUp(state: NavigationState | undefined) {
    Keyboard.dismiss();
    const index = state?.index ?? 0;
    // A toast about one screen would be misread on top of the next.
    if (index > depth.current) clearFlash();
    depth.current = index;
    dispatch(followStack(state?.routes ?? []));
  }

  return (
    <NavigationContainer
      ref={container}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onStateChange={tidyUp}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, statusBarStyle: 'light' }}
        screenLayout={screenLayout}
      >
        {role === 'courier' ? (
          <>
            <Stack.Screen name="Home" component={Home} />
            <Stack.Screen name="Scan" component={Scan} />
            <Stack.Screen name="VanCheck" component={VanCheck} />
            <Stack.Screen name="Shipment" component={ShipmentCard} />
            <Stack.Screen name="FoundShipment" component={FoundShipment} />
            <Stack.Screen name="Cash" component={Cash} />
            <Stack.Screen name="Expenses" component={Expenses} />
            <Stack.Screen name="Expense" component={ExpenseForm} />
            <Stack.Screen name="Settlement" component={Settlement} />
            <Stack.Screen name="History" component={History} />
            <Stack.Screen name="PastDay" component={PastDayScreen} />
            <Stack.Screen name="Changes" component={Changes} />
            <Stack.Screen name="Unreadable" component={Unreadable} />
          </>
        ) : (
          <>
            <Stack.Screen name="Home" component={WarehouseHome} />
            <Stack.Screen name="Receive" component={Receive} />
            <Stack.Screen name="CreateShipment" component={CreateShipment} />
            <Stack.Screen name="Batches" component={Batches} />
            <Stack.Screen name="Batch" component={Batch} />
            <Stack.Screen name="Lookup" component={Lookup} />
            <Stack.Screen name="WarehouseShipment" component={WarehouseShipment} />
          </>
        )}
        <Stack.Screen name="Pending" component={PendingActions} />
        <Stack.Screen name="Settings" component={Settings} />
      </Stack.Navigator>
      <SyncAlerts isReceiving={() => container.getCurrentRoute()?.name === 'Receive'} />
    </NavigationContainer>
  );
}
