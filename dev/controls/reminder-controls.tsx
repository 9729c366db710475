export function ReminderControls(): null {
  return null;
}
