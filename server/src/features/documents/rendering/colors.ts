export const COLORS = {
  accent: '#A3173A',
  text: '#1C1A1B',
  secondaryText: '#625C5E',
  border: '#D9D4D5',
  surface: '#F5F2F2',
};
