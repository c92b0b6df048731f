/** The app theme's values. A widget is drawn outside the app, where the theme is not available. */
export const WIDGET_COLORS = {
  light: {
    surface: '#FFFFFF',
    neutral: '#171815',
    secondary: '#62645D',
    accent: '#0B6B4F',
    warning: '#8A4B00',
  },
  dark: {
    surface: '#1C1E1C',
    neutral: '#F2F2EE',
    secondary: '#A3A69E',
    accent: '#5FD3A5',
    warning: '#F5BC63',
  },
} as const;
