import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { SwitchRow } from '../../../components/SwitchRow';
import { useUpdateSetting } from '../../../hooks/useUpdateSetting';
import { CARD_GAP } from '../../../theme/metrics';
import { useGetCalendarStatusQuery } from '../api/calendarApi';
import { useCalendarAccess } from '../hooks/useCalendarAccess';
import { getCalendarProblem } from '../utils/calendarMessages';
import { CalendarChoiceSheet } from './CalendarChoiceSheet';

/** For a toggle that is already on, as a remembered or restored value can be. */
function ProblemNotice({ status, onRequestAccess }) {
  if (!status.hasAccess) {
    return (
      <Notice
        message="Vanbook needs calendar access to add this date."
        action={{ label: 'Allow access', onPress: onRequestAccess }}
        style={styles.notice}
      />
    );
  }
  const problem = getCalendarProblem(status);
  return problem && <Notice tone="warning" message={problem} style={styles.notice} />;
}

/** The note editor's switch. It stays off when the calendar cannot take the event, and says why. */
export function CalendarToggle({ value, onChange }) {
  const { data: status } = useGetCalendarStatusQuery();
  const { requestAccess, showProblem } = useCalendarAccess();
  const updateSetting = useUpdateSetting();
  const [isChoiceOpen, setIsChoiceOpen] = useState(false);

  function setValue(addToCalendar) {
    onChange(addToCalendar);
    return updateSetting({ addToCalendar });
  }

  async function turnOn() {
    const newStatus = await requestAccess();
    if (!newStatus) {
      return;
    }
    if (getCalendarProblem(newStatus)) {
      showProblem(newStatus);
      await setValue(false);
      return;
    }
    setIsChoiceOpen(!newStatus.hasChoice && newStatus.calendars.length > 1);
    await setValue(true);
  }

  return (
    <View>
      <SwitchRow
        title="Add to my calendar"
        subtitle={value ? status?.targetCalendar?.title : null}
        value={value}
        onChange={isOn => (isOn ? turnOn() : setValue(false))}
      />
      {value && status && <ProblemNotice status={status} onRequestAccess={turnOn} />}
      {isChoiceOpen && <CalendarChoiceSheet onClose={() => setIsChoiceOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: CARD_GAP } });
