import { useIsFocused } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CustomersTab } from '../features/customers/screens/CustomersTab';
import { useOverdueCount } from '../features/due/hooks/useOverdueCount';
import { DueTab } from '../features/due/screens/DueTab';
import { SettingsTab } from '../features/settings/screens/SettingsTab';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { TabBar } from './TabBar';
import { useBackgroundTasks } from './useBackgroundTasks';

const TABS = [
  { key: 'customers', label: 'Customers', icon: Users, content: <CustomersTab /> },
  { key: 'due', label: 'Due', icon: CalendarClock, content: <DueTab /> },
  { key: 'settings', label: 'Settings', icon: Settings, content: <SettingsTab /> },
];

/**
 * Route param: `tab`, a key of TABS. A tab mounts at its first visit and then stays mounted, which
 * keeps its search text and scroll position.
 */
export function HomeScreen({ navigation, route }) {
  const activeKey = route.params?.tab ?? 'customers';
  const [visitedKeys, setVisitedKeys] = useState([activeKey]);
  const isFocused = useIsFocused();
  const overdueCount = useOverdueCount();
  const selectTab = key => navigation.setParams({ tab: key });
  useBackgroundTasks();
  useAndroidBack(isFocused && activeKey !== 'customers', () => selectTab('customers'));

  if (!visitedKeys.includes(activeKey)) {
    setVisitedKeys([...visitedKeys, activeKey]);
  }

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        {TABS.filter(({ key }) => visitedKeys.includes(key)).map(({ key, content }) => (
          <View
            key={key}
            aria-hidden={key !== activeKey}
            collapsable={false}
            style={[StyleSheet.absoluteFill, key === activeKey ? styles.active : styles.inactive]}
          >
            {content}
          </View>
        ))}
      </View>
      <TabBar
        tabs={TABS}
        activeKey={activeKey}
        overdueCountByKey={{ due: overdueCount }}
        onSelect={selectTab}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  active: { zIndex: 1 },
  // With display: 'none' a FlashList would measure its rows as zero and lose its scroll position.
  inactive: { opacity: 0, pointerEvents: 'none' },
});
