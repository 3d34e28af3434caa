export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const radii = {
  control: 12,
  button: 18,
  card: 20,
  sheet: 30,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  primaryButton: 56,
  arrivalButton: 88,
  dialogMaxWidth: 340,
} as const;

export const iconSizes = { sm: 16, md: 20, lg: 28, xl: 36 } as const;

export const durationsMs = { fast: 150, standard: 280 } as const;

export const opacities = {
  pressed: 0.55,
  disabled: 0.4,
  faint: 0.3,
  tint: 0.14,
} as const;

export const shadows = {
  card: '0 4px 16px rgba(17, 18, 20, 0.06)',
  overlay: '0 8px 32px rgba(17, 18, 20, 0.22)',
} as const;
