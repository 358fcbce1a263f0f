export function FloatingAlarm(): null {
  return null;
}
