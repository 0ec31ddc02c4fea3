export function CalendarChoiceRow() {
  return null;
}
