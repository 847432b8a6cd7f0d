interface TonePair {
  foreground: string;
  background: string;
}

/** The colours of badges, icon tiles and notices. */
export type Tone =
  'neutral' | 'accent' | 'blue' | 'green' | 'amber' | 'teal' | 'violet' | 'red';

export interface Colors {
  background: string;
  card: string;
  /** The ground of controls, on a card or on the background. */
  fill: string;
  pressed: string;
  separator: string;
  text: string;
  secondaryText: string;
  accent: string;
  onAccent: string;
  danger: string;
  success: string;
  warning: string;
  tones: Record<Tone, TonePair>;
}

export const LIGHT_COLORS: Colors = {
  background: '#F2F2F6',
  card: '#FFFFFF',
  fill: '#E6E6EB',
  pressed: '#00000014',
  separator: '#C9C9CE',
  text: '#17171A',
  secondaryText: '#616168',
  accent: '#A3173A',
  onAccent: '#FFFFFF',
  danger: '#BE2A12',
  success: '#176B36',
  warning: '#8A4B00',
  tones: {
    neutral: { foreground: '#4E4E55', background: '#E9E9EE' },
    accent: { foreground: '#A3173A', background: '#FAE3E9' },
    blue: { foreground: '#1553B5', background: '#E0EBFD' },
    green: { foreground: '#176B36', background: '#DCF3E3' },
    amber: { foreground: '#8A4B00', background: '#FEEBC8' },
    teal: { foreground: '#0B6670', background: '#D6F1F3' },
    violet: { foreground: '#5F35B5', background: '#ECE4FC' },
    red: { foreground: '#AD2410', background: '#FDE4DF' },
  },
};

export const DARK_COLORS: Colors = {
  background: '#000000',
  card: '#1C1C1E',
  fill: '#2E2E32',
  pressed: '#FFFFFF1F',
  separator: '#3E3E42',
  text: '#F7F7F9',
  secondaryText: '#A5A5AD',
  accent: '#FF8DA6',
  onAccent: '#3B0413',
  danger: '#FF8A73',
  success: '#74DB97',
  warning: '#FFC266',
  tones: {
    neutral: { foreground: '#CACAD1', background: '#333338' },
    accent: { foreground: '#FF9FB4', background: '#471523' },
    blue: { foreground: '#93BEFF', background: '#152D52' },
    green: { foreground: '#74DB97', background: '#12361F' },
    amber: { foreground: '#FFC266', background: '#42290A' },
    teal: { foreground: '#6FD7E2', background: '#0E353A' },
    violet: { foreground: '#C5ABFF', background: '#30204F' },
    red: { foreground: '#FF9E8B', background: '#4A1A12' },
  },
};

/** Cameras and the photo viewer are dark in both themes. */
export const VIEWFINDER_COLORS = {
  background: '#000000',
  foreground: '#FFFFFF',
  scrim: '#000000A6',
};
