import { useMemo, useState } from 'react';
import { ActionSheet } from '../../../components/ActionSheet';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProfile } from '../../../hooks/useProfile';
import { useToday } from '../../../hooks/useToday';
import { joinPresent } from '../../../utils/text';
import { getLastServiceDate, inferDateOrder } from '../utils/serviceDates';

const FULL_DATE = { year: 'numeric', month: 'long', day: 'numeric' };
const DATE_ORDER_LABELS = { dayFirst: 'Day first', monthFirst: 'Month first' };

/** The option to turn `serviceDates` into notes. `dateOrder` is null while it is unticked. */
export function LastServiceRow({ serviceDates, dateOrder, onChange }) {
  const { formatCount, formatDateParts } = useFormatters();
  const { defaultIntervalDays } = useProfile();
  const today = useToday();
  const [isAsking, setIsAsking] = useState(false);
  const { dateOrder: inferredOrder, ambiguousDate } = useMemo(
    () => inferDateOrder(serviceDates),
    [serviceDates],
  );
  const futureCount = useMemo(
    () => serviceDates.filter(date => dateOrder && !getLastServiceDate([date], dateOrder, today)),
    [serviceDates, dateOrder, today],
  ).length;
  const formatReading = order => formatDateParts(ambiguousDate[order], FULL_DATE);

  function handleChange(isChecked) {
    if (isChecked && ambiguousDate) {
      setIsAsking(true);
    } else {
      onChange(isChecked ? inferredOrder : null);
    }
  }

  const sentences = [
    `Each becomes a service note, due again ${formatCount(defaultIntervalDays, 'day')} later.`,
    dateOrder && ambiguousDate && `${ambiguousDate.text} is ${formatReading(dateOrder)}.`,
    futureCount > 0 && `Leaves out ${formatCount(futureCount, 'date')} in the future.`,
  ];

  return (
    <>
      <CheckboxRow
        label="Add last service dates"
        detail={joinPresent(sentences, ' ')}
        isChecked={dateOrder !== null}
        onChange={handleChange}
      />
      {isAsking && (
        <ActionSheet
          title={`Which date is ${ambiguousDate.text}?`}
          subtitle="Your answer applies to the whole file."
          actions={Object.entries(DATE_ORDER_LABELS).map(([order, label]) => ({
            title: formatReading(order),
            subtitle: label,
            onPress: () => onChange(order),
          }))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
