import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { SwitchRow } from '../../../components/SwitchRow';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { CARD_GAP } from '../../../theme/metrics';
import { useGetCalendarStatusQuery } from '../api/calendarApi';
import { useCalendarAccess } from '../hooks/useCalendarAccess';
import { useProfileSave } from '../hooks/useProfileSave';
import { getCalendarProblem } from '../utils/calendarMessages';
import { CalendarChoiceSheet } from './CalendarChoiceSheet';

/** The note editor's switch. It stays off when the calendar cannot take the event, and says why. */
export function CalendarToggle({ value, onChange }) {
  const { data: status } = useGetCalendarStatusQuery();
  const { openSettingsAction, requestAccess } = useCalendarAccess();
  const saveProfile = useProfileSave();
  const [wasRefused, setWasRefused] = useState(false);
  const [isChoiceOpen, setIsChoiceOpen] = useState(false);
  const problem = (value || wasRefused) && status ? getCalendarProblem(status) : null;
  useAnnouncement(wasRefused ? problem : null);

  function setValue(addToCalendar) {
    onChange(addToCalendar);
    return saveProfile({ addToCalendar });
  }

  async function turnOn() {
    const newStatus = await requestAccess();
    if (!newStatus) {
      return;
    }
    const isUsable = !getCalendarProblem(newStatus);
    setWasRefused(!isUsable);
    setIsChoiceOpen(isUsable && !newStatus.hasChoice && newStatus.calendars.length > 1);
    await setValue(isUsable);
  }

  function renderProblem() {
    // A restored or remembered value can be on before this phone has ever been asked, and iOS
    // lists the permission in its settings only after a request.
    if (!status.hasAccess && !wasRefused) {
      const action = { label: 'Allow calendar access', onPress: turnOn };
      return <Notice message="Vanbook can’t reach your calendar yet." action={action} />;
    }
    return (
      <Notice tone="warning" message={problem} action={!status.hasAccess && openSettingsAction} />
    );
  }

  return (
    <View>
      <SwitchRow
        title="Add to my calendar"
        subtitle={value ? status?.targetCalendar?.title : null}
        value={value}
        onChange={isOn => (isOn ? turnOn() : setValue(false))}
      />
      {problem && <View style={styles.problem}>{renderProblem()}</View>}
      {isChoiceOpen && <CalendarChoiceSheet onClose={() => setIsChoiceOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ problem: { paddingBottom: CARD_GAP } });
