export type Tone = 'neutral' | 'action' | 'success' | 'danger' | 'warning' | 'prefix' | 'root' | 'suffix';

/** `text` has a contrast of 4.5:1 or more on `fill`, on a card and on the page. */
export interface ToneColors {
  text: string;
  fill: string;
  border: string;
}

export interface Theme {
  isDark: boolean;
  colors: Record<
    'page' | 'card' | 'inset' | 'hairline' | 'track' | 'outline' | 'text' | 'onAction' | 'accent' | 'backdrop',
    string
  >;
  tones: Record<Tone, ToneColors>;
  /** From the least to the most activity. */
  heatScale: string[];
}

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    page: '#F8FAFC',
    card: '#FFFFFF',
    inset: '#F1F5F9',
    hairline: '#E2E8F0',
    track: '#CBD5E1',
    outline: '#64748B',
    text: '#1E293B',
    onAction: '#FFFFFF',
    accent: '#2196F3',
    backdrop: 'rgba(0, 0, 0, 0.5)',
  },
  tones: {
    neutral: { text: '#475569', fill: '#F1F5F9', border: '#CBD5E1' },
    action: { text: '#1565C0', fill: '#E3F2FD', border: '#1565C0' },
    success: { text: '#237A31', fill: '#E1FBE9', border: '#237A31' },
    danger: { text: '#C62828', fill: '#FEE5E5', border: '#C62828' },
    warning: { text: '#9A5500', fill: '#FFF7E1', border: '#9A5500' },
    prefix: { text: '#5B21B6', fill: '#EDE9FE', border: '#7C3AED' },
    root: { text: '#006D59', fill: '#E6FCF7', border: '#00836B' },
    suffix: { text: '#854A00', fill: '#FFEFC3', border: '#C46D00' },
  },
  heatScale: ['#90CAF9', '#42A5F5', '#1976D2', '#0D47A1'],
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    page: '#0F172A',
    card: '#1E293B',
    inset: '#334155',
    hairline: '#334155',
    track: '#475569',
    outline: '#94A3B8',
    text: '#F1F5F9',
    onAction: '#0F172A',
    accent: '#42A5F5',
    backdrop: 'rgba(0, 0, 0, 0.65)',
  },
  tones: {
    neutral: { text: '#CBD5E1', fill: '#334155', border: '#475569' },
    action: { text: '#64B5F6', fill: '#12304F', border: '#64B5F6' },
    success: { text: '#6BCF7A', fill: '#14361C', border: '#6BCF7A' },
    danger: { text: '#FE9797', fill: '#4A1D1D', border: '#FE9797' },
    warning: { text: '#F4B942', fill: '#3D2E10', border: '#F4B942' },
    prefix: { text: '#DDD6FE', fill: '#372A66', border: '#A78BFA' },
    root: { text: '#7CF2D6', fill: '#0B3D36', border: '#00C6A2' },
    suffix: { text: '#FFDF87', fill: '#45320F', border: '#F4B942' },
  },
  heatScale: ['#1565C0', '#1E88E5', '#64B5F6', '#BBDEFB'],
};

export type ForegroundColor = Tone | 'text' | 'onAction';

export function getForegroundColor(theme: Theme, color: ForegroundColor): string {
  return color === 'text' || color === 'onAction' ? theme.colors[color] : theme.tones[color].text;
}
