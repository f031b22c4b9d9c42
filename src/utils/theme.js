export const BRAND_COLOR = '#0F6583';

export const SPACING = { small: 6, medium: 10, large: 16, extraLarge: 24 };
export const CARD_RADIUS = 12;
export const MIN_TOUCH_SIZE = 48;
export const TAB_BAR_HEIGHT = 76;
/** Bottom padding that lets a list's last row scroll clear of the FAB. */
export const FAB_CLEARANCE = 96;

/** Status colours that Material 3 lacks. They ignore the wallpaper. */
export const STATUS_COLORS = {
  light: {
    success: '#1B6C31',
    successContainer: '#BDF0C0',
    onSuccessContainer: '#002108',
    warning: '#8A5100',
    warningContainer: '#FFDEA6',
    onWarningContainer: '#271900',
  },
  dark: {
    success: '#8BD891',
    successContainer: '#0F4F22',
    onSuccessContainer: '#BDF0C0',
    warning: '#FFBA3F',
    warningContainer: '#5E4200',
    onWarningContainer: '#FFDEA6',
  },
};

const COLOR_ROLES_BY_TONE = {
  primary: ['primaryContainer', 'onPrimaryContainer'],
  secondary: ['secondaryContainer', 'onSecondaryContainer'],
  tertiary: ['tertiaryContainer', 'onTertiaryContainer'],
  neutral: ['surfaceVariant', 'onSurfaceVariant'],
  success: ['successContainer', 'onSuccessContainer'],
  warning: ['warningContainer', 'onWarningContainer'],
  error: ['errorContainer', 'onErrorContainer'],
};

/** @returns {{background: string, foreground: string}} a pair with readable contrast */
export function getToneColors(colors, tone) {
  const [backgroundRole, foregroundRole] = COLOR_ROLES_BY_TONE[tone];
  return {
    background: colors[backgroundRole],
    foreground: colors[foregroundRole],
  };
}

export const TAB_ICONS = {
  Home: 'home',
  Servers: 'server',
  Data: 'swap-vertical-bold',
  Rules: 'call-split',
  Settings: 'cog',
};
